import {useCallback} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {countOf, figure, type LogbookEntry} from '../../../../domain';
import {
  ActionButton,
  BlankSlate,
  Finder,
  Ground,
  Masthead,
  Placeholders,
} from '../../../shared/components';
import {space} from '../../../theme';
import {LinkBanner} from '../../submission';
import {EntryCard} from '../components/EntryCard';
import {LogbookFilterSheet} from '../components/LogbookFilterSheet';
import {useLogbook, type Logbook} from '../hooks/useLogbook';

const keyOf = (entry: LogbookEntry) => entry.inspectionId;

function NoEntries({logbook: {whole, all, clearSearch}}: {logbook: Logbook}) {
  if (whole.problem) {
    return (
      <BlankSlate
        icon="alert-circle-outline"
        title="The logbook did not open"
        hint={whole.problem}>
        <ActionButton label="Try again" look="outline" onPress={whole.retry} />
      </BlankSlate>
    );
  }
  if (!whole.value) {
    return <Placeholders label="Loading the logbook" />;
  }
  return all.length === 0 ? (
    <BlankSlate
      icon="book-outline"
      title="No inspections yet"
      hint="Each record that you submit is listed here, with its hash."
    />
  ) : (
    <BlankSlate
      icon="search"
      title="No records match"
      hint="Try another word, or fewer filters.">
      <ActionButton
        label="Show all records"
        look="outline"
        onPress={clearSearch}
      />
    </BlankSlate>
  );
}

export function LogbookScreen() {
  const logbook = useLogbook();
  const {all, shown, filters, open} = logbook;
  const total = countOf(all.length, 'record');
  const drawEntry = useCallback(
    ({item}: {item: LogbookEntry}) => <EntryCard entry={item} onOpen={open} />,
    [open],
  );
  return (
    <Ground>
      <Masthead
        title="Logbook"
        subtitle={
          shown.length === all.length
            ? total
            : `${figure(shown.length)} of ${total}`
        }
      />
      <LinkBanner />
      <Finder
        label="Search the logbook"
        placeholder="Lot, producer or hash"
        query={logbook.query}
        filterCount={
          filters.commodities.length +
          filters.results.length +
          Number(Boolean(filters.from ?? filters.to))
        }
        onQuery={logbook.setQuery}
        onFilters={() => logbook.setFiltering(true)}
      />
      <FlatList
        data={shown}
        keyExtractor={keyOf}
        renderItem={drawEntry}
        ListEmptyComponent={<NoEntries logbook={logbook} />}
        initialNumToRender={5}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {logbook.filtering && <LogbookFilterSheet logbook={logbook} />}
    </Ground>
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: space.sm, paddingHorizontal: space.lg},
});
