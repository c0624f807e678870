import {StyleSheet, TextInput} from 'react-native';
import {corner, lettering, palette, space, touchSize} from '../../theme';
import {IconButton} from './ActionButton';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Line} from './Line';
import {Tappable} from './Tappable';

interface FinderProps {
  label: string;
  placeholder: string;
  query: string;
  filterCount: number;
  onQuery(query: string): void;
  onFilters(): void;
}

/** A search box, and the way to a list's filters. */
export function Finder({
  label,
  placeholder,
  query,
  filterCount,
  onQuery,
  onFilters,
}: FinderProps) {
  const isFiltered = filterCount > 0;
  return (
    <Line style={styles.finder}>
      <Line style={[styles.outlined, styles.search]}>
        <Icon name="search" color={palette.inkSoft} />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={palette.inkSoft}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={query}
          onChangeText={onQuery}
          style={styles.input}
        />
        {query !== '' && (
          <IconButton
            label="Clear search"
            icon="close"
            onPress={() => onQuery('')}
          />
        )}
      </Line>
      <Tappable
        aria-label={isFiltered ? `Filters, ${filterCount} on` : 'Filters'}
        onPress={onFilters}
        style={[
          styles.outlined,
          styles.filters,
          isFiltered && styles.filtered,
        ]}>
        <Icon
          name="options-outline"
          size={22}
          color={isFiltered ? palette.onBrand : palette.brand}
        />
        {isFiltered && (
          <AppText kind="strong" color={palette.onBrand}>
            {filterCount}
          </AppText>
        )}
      </Tappable>
    </Line>
  );
}

const styles = StyleSheet.create({
  finder: {
    alignItems: 'stretch',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  outlined: {
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderRadius: corner.lg,
    borderWidth: 1,
  },
  search: {flex: 1, paddingLeft: space.md},
  input: {
    flex: 1,
    minHeight: touchSize,
    minWidth: 0,
    color: palette.ink,
    fontSize: lettering.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  filters: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: touchSize + 2,
  },
  filtered: {backgroundColor: palette.brand, borderColor: palette.brand},
});
