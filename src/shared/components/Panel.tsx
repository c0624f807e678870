import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {cardShadow, corner, palette, space} from '../../theme';
import {AppText} from './AppText';
import {IconTile, type IconName} from './Icon';
import {Line} from './Line';
import {Tappable} from './Tappable';

interface PanelProps {
  title?: string;
  icon?: IconName;
  /** For ruled rows, which bring their own spacing. */
  rows?: boolean;
  children: ReactNode;
}

/** A white card, headed by a pale strip if it has a title. */
export function Panel({title, icon, rows, children}: PanelProps) {
  return (
    <View style={styles.card}>
      {title !== undefined && (
        <Line style={styles.strip}>
          {icon && <IconTile name={icon} size={24} />}
          <AppText kind="overline" role="heading" aria-level={2} fill>
            {title}
          </AppText>
        </Line>
      )}
      <View style={rows ? styles.rows : styles.body}>{children}</View>
    </View>
  );
}

interface ListCardProps {
  onPress(): void;
  children: ReactNode;
}

/** A card in a list, tapped as a whole. */
export function ListCard({onPress, children}: ListCardProps) {
  return (
    <Tappable onPress={onPress} style={[styles.card, styles.listed]}>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.rule,
    borderRadius: corner.xl,
    borderWidth: 1,
    boxShadow: cardShadow,
    overflow: 'hidden',
  },
  strip: {
    backgroundColor: palette.strip,
    borderLeftColor: palette.brand,
    borderLeftWidth: 3,
    borderBottomColor: palette.rule,
    borderBottomWidth: 1,
    paddingHorizontal: space.md - 3,
    paddingVertical: space.sm,
  },
  body: {gap: space.md, padding: space.md},
  rows: {marginTop: -1, paddingHorizontal: space.md},
  listed: {
    flexDirection: 'row',
    gap: space.md,
    marginBottom: space.sm,
    padding: space.md,
  },
});
