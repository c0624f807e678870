import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  normalizeKey,
  countOf,
  lagosDay,
  type RecordState,
} from '../../../../domain';
import {useServices, useWorkspace} from '../../../services/services.context';
import {
  ActionButton,
  Choices,
  FieldLabel,
  FilterSheet,
  Line,
  statusLooks,
} from '../../../shared/components';
import {distinct, toggled} from '../../../shared/utils/list.utils';
import {dayWords, sentenceCase} from '../../../shared/utils/words.utils';
import {space} from '../../../theme';
import type {Logbook} from '../hooks/useLogbook';
import {noLogbookFilters, withDay} from '../logbook.search';

const ends = ['from', 'to'] as const;
const usualResults: RecordState[] = [
  'certified',
  'verified',
  'mismatch',
  'rejected',
];

export function LogbookFilterSheet({logbook}: {logbook: Logbook}) {
  const {all, filters, setFilters} = logbook;
  const {DayPicker} = useServices();
  const {clock} = useWorkspace();
  const [picking, setPicking] = useState<(typeof ends)[number] | null>(null);
  const commodities = useMemo(
    () =>
      distinct(distinct(all.map(entry => entry.commodity)).map(normalizeKey)),
    [all],
  );
  const results = useMemo(
    () => [
      ...new Set([...usualResults, ...all.map(entry => entry.finalState)]),
    ],
    [all],
  );

  return (
    <FilterSheet
      title="Filter the logbook"
      doneLabel={`Show ${countOf(logbook.shown.length, 'record')}`}
      onClear={() => setFilters(noLogbookFilters)}
      onClose={() => logbook.setFiltering(false)}>
      <View style={styles.dates}>
        <FieldLabel label="Dates, in Lagos time" />
        <Line style={styles.ends}>
          {ends.map(end => (
            <ActionButton
              key={end}
              label={`${sentenceCase(end)} ${filters[end] ? dayWords(filters[end]) : 'any day'}`}
              look="outline"
              fill
              onPress={() => setPicking(end)}
            />
          ))}
        </Line>
        {picking && (
          <DayPicker
            day={filters[picking] ?? lagosDay(clock.now())}
            onPick={day => {
              setPicking(null);
              setFilters(withDay(filters, picking, day));
            }}
            onCancel={() => setPicking(null)}
          />
        )}
      </View>
      <Choices
        label="Result"
        options={results}
        nameOf={result => statusLooks[result].label}
        chosen={filters.results}
        onPress={result =>
          setFilters({...filters, results: toggled(filters.results, result)})
        }
      />
      <Choices
        label="Commodity"
        options={commodities}
        nameOf={sentenceCase}
        chosen={filters.commodities}
        onPress={commodity =>
          setFilters({
            ...filters,
            commodities: toggled(filters.commodities, commodity),
          })
        }
      />
    </FilterSheet>
  );
}

const styles = StyleSheet.create({
  dates: {gap: space.sm},
  ends: {alignItems: 'stretch'},
});
