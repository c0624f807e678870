import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette, space, touchSize} from '../../theme';
import {IconButton} from './ActionButton';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {Fill, Line} from './Line';

export interface MastheadProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  lead?: ReactNode;
  action?: {label: string; icon: IconName; onPress(): void};
  children?: ReactNode;
}

/** The indigo head of a screen. It runs behind the status bar. */
export function Masthead({
  title,
  subtitle,
  onBack,
  lead,
  action,
  children,
}: MastheadProps) {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.masthead, {paddingTop: top + space.sm}]}>
      <Line style={styles.bar}>
        {onBack && (
          <View style={styles.back}>
            <IconButton
              label="Back"
              icon="arrow-back"
              color={palette.onBrand}
              onPress={onBack}
            />
          </View>
        )}
        {lead}
        <Fill>
          <AppText
            kind={onBack ? 'heading' : 'title'}
            role="heading"
            color={palette.onBrand}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText kind="caption" color={palette.onBrand} numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </Fill>
        {action && (
          <View style={styles.action}>
            <IconButton {...action} color={palette.onBrand} />
          </View>
        )}
      </Line>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: {
    backgroundColor: palette.brand,
    gap: space.sm,
    paddingBottom: space.sm,
    paddingHorizontal: space.lg,
  },
  bar: {minHeight: touchSize},
  back: {marginLeft: -space.md, marginRight: -space.xs},
  action: {marginRight: -space.md},
});
