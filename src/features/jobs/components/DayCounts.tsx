import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Line} from '../../../shared/components';
import {sentenceCase} from '../../../shared/utils/words.utils';
import {corner, palette, space, tones} from '../../../theme';
import type {JobGroup, PlannedJob} from '../job.plan';

// In pairs, so that enlarged text wraps them two by two.
const pairs: JobGroup[][] = [
  ['overdue', 'today'],
  ['upcoming', 'submitted'],
];

const calm = {ink: palette.onBrand, fill: palette.brandDark};

const Tile = memo(function Count({
  group,
  count,
}: {
  group: JobGroup;
  count: number;
}) {
  const {ink, fill} = group === 'overdue' && count > 0 ? tones.waiting : calm;
  return (
    <View accessible style={[styles.tile, {backgroundColor: fill}]}>
      <AppText kind="figure" color={ink}>
        {count}
      </AppText>
      <AppText kind="caption" color={ink} centred style={styles.label}>
        {sentenceCase(group)}
      </AppText>
    </View>
  );
});

export function DayCounts({planned}: {planned: PlannedJob[]}) {
  return (
    <Line wrap gap="xs" style={styles.counts}>
      {pairs.map(pair => (
        <Line key={pair[0]} gap="xs" style={styles.pair}>
          {pair.map(group => (
            <Tile
              key={group}
              group={group}
              count={planned.filter(job => job.group === group).length}
            />
          ))}
        </Line>
      ))}
    </Line>
  );
}

const styles = StyleSheet.create({
  counts: {paddingBottom: space.xs},
  pair: {flexGrow: 1},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: corner.lg,
    paddingVertical: space.xs,
  },
  // As wide as the longest, so that the tiles are equal until the text is enlarged.
  label: {minWidth: 64},
});
