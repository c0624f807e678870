import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, Fill, IconButton, Line} from '../../../../shared/components';
import {palette, space} from '../../../../theme';

interface DarkroomProps {
  title: string;
  onClose(): void;
  footer: ReactNode;
  children: ReactNode;
}

/** A full black screen around the viewfinder or a photo. */
export function Darkroom({title, onClose, footer, children}: DarkroomProps) {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.room, {paddingTop: top, paddingBottom: bottom}]}>
      <Line style={styles.bar}>
        <IconButton
          label="Close"
          icon="close"
          color={palette.onBrand}
          onPress={onClose}
        />
        <AppText
          kind="heading"
          role="heading"
          aria-live="polite"
          color={palette.onBrand}
          fill>
          {title}
        </AppText>
      </Line>
      <Fill>{children}</Fill>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {flex: 1, backgroundColor: palette.darkroom},
  bar: {padding: space.xs},
  footer: {gap: space.md, padding: space.lg},
});
