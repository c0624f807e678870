import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, space, tones} from '../../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Fill, Line} from './Line';
import {Tappable} from './Tappable';

export interface Fact {
  label: string;
  value: string;
  flagged?: boolean;
}

/** Ruled rows: a label at the left, and its value at the right or, if long, below. */
export function Facts({facts}: {facts: Fact[]}) {
  return facts.map(({label, value, flagged}, index) => (
    <View key={index} style={[styles.row, styles.fact]} accessible>
      <AppText soft style={styles.side}>
        {label}
      </AppText>
      <AppText
        kind="strong"
        color={flagged ? tones.failure.ink : undefined}
        style={styles.side}>
        {value}
      </AppText>
    </View>
  ));
}

interface LinkRowProps {
  title: string;
  detail?: string;
  badge?: ReactNode;
  onPress(): void;
}

/** A ruled row that leads to another screen. */
export function LinkRow({title, detail, badge, onPress}: LinkRowProps) {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Fill>
        <Line wrap style={styles.fact}>
          <AppText kind="strong" style={styles.side}>
            {title}
          </AppText>
          {badge}
        </Line>
        {detail ? (
          <AppText kind="caption" soft>
            {detail}
          </AppText>
        ) : null}
      </Fill>
      <Icon name="chevron-forward" color={palette.inkSoft} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.sm,
    borderTopColor: palette.rule,
    borderTopWidth: 1,
    paddingVertical: 10,
  },
  fact: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  side: {maxWidth: '100%'},
});
