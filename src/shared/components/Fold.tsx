import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {corner, palette, space} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

export interface FoldProps {
  title: string;
  icon: IconName;
  open: boolean;
  onToggle(): void;
  children: ReactNode;
}

/** Something optional, one tap away. */
export function Fold({title, icon, open, onToggle, children}: FoldProps) {
  return (
    <View style={styles.fold}>
      <Tappable aria-expanded={open} onPress={onToggle} style={styles.head}>
        <Icon name={icon} />
        <AppText kind="strong" color={palette.brand} fill>
          {title}
        </AppText>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {open && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fold: {
    backgroundColor: palette.strip,
    borderColor: palette.rule,
    borderRadius: corner.md,
    borderWidth: 1,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  body: {gap: space.md, padding: space.md, paddingTop: space.xs},
});
