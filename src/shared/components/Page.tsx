import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette, space} from '../../theme';
import {useRouter} from '../navigation/routes';
import {Masthead, type MastheadProps} from './Masthead';
import {Scroller} from './Scroller';

/** The ground of a screen. It shrinks to stay clear of the keyboard. */
export function Ground({children}: {children: ReactNode}) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.ground}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** The sticky foot of a screen. With no children it only keeps clear of the home bar. */
export function Foot({children}: {children?: ReactNode}) {
  const {bottom} = useSafeAreaInsets();
  return (
    <View
      style={
        children
          ? [styles.foot, {paddingBottom: bottom + space.sm}]
          : {height: bottom}
      }>
      {children}
    </View>
  );
}

interface PageProps extends Pick<MastheadProps, 'title' | 'subtitle'> {
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen above the tabs: a way back, scrolling content and a footer. */
export function Page({footer, children, ...masthead}: PageProps) {
  return (
    <Ground>
      <Masthead {...masthead} onBack={useRouter().goBack} />
      <Scroller>{children}</Scroller>
      <Foot>{footer}</Foot>
    </Ground>
  );
}

const styles = StyleSheet.create({
  ground: {flex: 1, backgroundColor: palette.page},
  foot: {
    backgroundColor: palette.card,
    borderTopColor: palette.rule,
    borderTopWidth: 1,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
});
