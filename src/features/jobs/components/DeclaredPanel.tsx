import {StyleSheet, View} from 'react-native';
import {
  countOf,
  measure,
  type Job,
  type WarehouseEntry,
} from '../../../../domain';
import {Facts, Notice, Panel, SideBySide} from '../../../shared/components';
import {compareWithEntry} from '../../../shared/utils/comparison.utils';
import {momentWords} from '../../../shared/utils/words.utils';
import {space} from '../../../theme';

interface DeclaredPanelProps {
  job: Job;
  entry: WarehouseEntry | undefined;
  /** An entry is shown only to the inspector of an open job, so only then is its absence news. */
  expectsEntry: boolean;
}

export function DeclaredPanel({job, entry, expectsEntry}: DeclaredPanelProps) {
  const rows =
    entry &&
    compareWithEntry(
      {...job, bagsCounted: job.declaredBags, netKg: job.declaredKg},
      entry,
    );
  return (
    <Panel title="Quantity" icon="scale-outline" rows>
      {entry && rows ? (
        <>
          <SideBySide
            headings={['Declared', 'Warehouse entry']}
            rows={[
              rows.netKg,
              rows.bags,
              ...(rows.commodity.flagged && job.commodity !== 'other'
                ? [rows.commodity]
                : []),
            ]}
          />
          <Facts
            facts={[
              {
                label: 'Received',
                value: momentWords(entry.receivedAt, job.timeZone),
              },
            ]}
          />
        </>
      ) : (
        <Facts
          facts={[
            {label: 'Declared weight', value: measure(job.declaredKg, 'kg')},
            {label: 'Declared bags', value: countOf(job.declaredBags, 'bag')},
          ]}
        />
      )}
      {!entry && expectsEntry && (
        <View style={styles.missing}>
          <Notice
            tone="waiting"
            icon="hourglass-outline"
            title="Warehouse entry not found yet."
            message="You can still inspect and submit."
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  missing: {paddingBottom: space.md},
});
