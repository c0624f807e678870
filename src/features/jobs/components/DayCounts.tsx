import {StyleSheet, View} from 'react-native';
import {AppText, Line} from '../../../shared/components';
import {corner, palette, space, tones} from '../../../theme';
import type {JobGroup, PlannedJob} from '../job.plan';

const counted: [JobGroup, string][] = [
  ['overdue', 'Overdue'],
  ['today', 'Today'],
  ['upcoming', 'Upcoming'],
  ['submitted', 'Submitted'],
];

export function DayCounts({planned}: {planned: PlannedJob[]}) {
  return (
    <Line wrap gap="xs" style={styles.counts}>
      {counted.map(([group, label]) => {
        const count = planned.filter(job => job.group === group).length;
        const {ink, fill} =
          group === 'overdue' && count > 0
            ? tones.waiting
            : {ink: palette.onBrand, fill: palette.brandDark};
        return (
          <View
            key={group}
            accessible
            style={[styles.tile, {backgroundColor: fill}]}>
            <AppText kind="figure" color={ink}>
              {count}
            </AppText>
            <AppText kind="caption" color={ink} maxFontSizeMultiplier={1.15}>
              {label}
            </AppText>
          </View>
        );
      })}
    </Line>
  );
}

const styles = StyleSheet.create({
  counts: {paddingBottom: space.xs},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: corner.lg,
    paddingVertical: space.xs,
  },
});
