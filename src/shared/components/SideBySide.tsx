import {StyleSheet, View} from 'react-native';
import {palette, space, tones} from '../../theme';
import {AppText} from './AppText';
import {Line} from './Line';
import {Remark} from './Notice';

export interface ComparedRow {
  label: string;
  values: [string, string];
  difference: string | null;
  /** Whether the difference is more than is allowed. */
  flagged: boolean;
}

interface SideBySideProps {
  headings: [string, string];
  rows: ComparedRow[];
}

export function SideBySide({headings, rows}: SideBySideProps) {
  return (
    <View>
      <Line top style={styles.row} aria-hidden>
        {headings.map(heading => (
          <AppText key={heading} kind="label" color={palette.brand} fill>
            {heading}
          </AppText>
        ))}
      </Line>
      {rows.map(({label, values, difference, flagged}) => (
        <View key={label} style={[styles.row, flagged && styles.flagged]}>
          <AppText kind="caption" color={tones.neutral.ink}>
            {label}
          </AppText>
          <Line
            top
            accessible
            role="group"
            aria-label={`${headings[0]}: ${values[0]}. ${headings[1]}: ${values[1]}.`}>
            {values.map((value, side) => (
              <AppText key={side} kind="strong" fill>
                {value}
              </AppText>
            ))}
          </Line>
          <Remark tone={flagged ? 'failure' : 'info'} text={difference} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    borderTopColor: palette.rule,
    borderTopWidth: 1,
    marginHorizontal: -space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  flagged: {backgroundColor: tones.failure.fill},
});
