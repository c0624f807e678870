import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactNode,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../../theme';

const RevealContext = createContext((_view: View | null) => {});

/** Scrolls a view into sight, and keeps it there when the keyboard takes the room. */
export const useReveal = () => useContext(RevealContext);

interface ScrollerProps {
  /** Centres content that is shorter than the screen. */
  centred?: boolean;
  children: ReactNode;
}

export function Scroller({centred, children}: ScrollerProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const port = useRef({top: 0, height: 0, shown: null as View | null}).current;

  const reveal = useCallback(
    (view: View | null) => {
      port.shown = view;
      if (!content.current || port.height === 0) {
        return;
      }
      view?.measureLayout(content.current, (_left, top, _width, height) => {
        const least = top + height + space.md - port.height;
        const y = Math.min(Math.max(port.top, least), top - space.md);
        if (y !== port.top) {
          scroller.current?.scrollTo({y, animated: false});
        }
      });
    },
    [port],
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      contentContainerStyle={centred && styles.centred}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({nativeEvent}) => {
        port.top = nativeEvent.contentOffset.y;
      }}
      onScrollBeginDrag={() => {
        port.shown = null;
      }}
      onLayout={({nativeEvent: {layout}}) => {
        const lostRoom = port.height === 0 || layout.height < port.height;
        port.height = layout.height;
        if (lostRoom) {
          reveal(port.shown);
        }
      }}>
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centred: {flexGrow: 1, justifyContent: 'center'},
  content: {gap: space.md, padding: space.lg},
});
