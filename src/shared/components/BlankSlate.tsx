import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {corner, palette, space} from '../../theme';
import {AppText} from './AppText';
import {IconTile, type IconName} from './Icon';
import {Fill, Line} from './Line';
import {Panel} from './Panel';

interface BlankSlateProps {
  icon: IconName;
  title: string;
  hint: string;
  children?: ReactNode;
}

/** Stands where content is missing, and says what to do next. */
export function BlankSlate({icon, title, hint, children}: BlankSlateProps) {
  return (
    <View style={styles.slate}>
      <IconTile name={icon} size={80} round />
      <AppText kind="heading" role="heading" aria-level={2} centred>
        {title}
      </AppText>
      <AppText soft centred>
        {hint}
      </AppText>
      {children}
    </View>
  );
}

/** Still cards in the shape of what is on its way. */
export function Placeholders({label}: {label: string}) {
  return (
    <View role="progressbar" aria-label={label} accessible style={styles.cards}>
      {[1, 2, 3, 4].map(card => (
        <Panel key={card}>
          <Line gap="md">
            <View style={styles.disc} />
            <Fill style={styles.cards}>
              {(['55%', '90%', '70%'] as const).map(width => (
                <View key={width} style={[styles.bar, {width}]} />
              ))}
            </Fill>
          </Line>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slate: {
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.huge,
  },
  cards: {gap: space.sm},
  disc: {
    width: 44,
    height: 44,
    borderRadius: corner.round,
    backgroundColor: palette.placeholder,
  },
  bar: {
    height: 12,
    borderRadius: corner.round,
    backgroundColor: palette.placeholder,
  },
});
