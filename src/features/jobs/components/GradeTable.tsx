import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {figure, limitOf, type Standard} from '../../../../domain';
import {AppText, Fold, Line, Remark} from '../../../shared/components';
import {palette, space} from '../../../theme';

export function GradeTable({table}: {table: Standard}) {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.table}>
      <Fold
        title="Grade table"
        icon="grid-outline"
        open={open}
        onToggle={() => setOpen(!open)}>
        <View>
          <Line top gap="xs" aria-hidden>
            {table.grades.map(grade => (
              <AppText key={grade} kind="label" color={palette.brand} fill>
                {grade}
              </AppText>
            ))}
          </Line>
          {table.factors.map(factor => (
            <View key={factor.key} style={styles.factor}>
              <AppText kind="caption" soft>
                {factor.label},{' '}
                {factor.bound === 'max' ? 'at most' : 'at least'} ({factor.unit}
                )
              </AppText>
              <Line
                gap="xs"
                accessible
                role="group"
                aria-label={table.grades
                  .map((grade, index) => `${grade}: ${limitOf(factor, index)}`)
                  .join(', ')}>
                {table.grades.map((grade, index) => (
                  <AppText key={grade} kind="strong" fill>
                    {figure(limitOf(factor, index))}
                  </AppText>
                ))}
              </Line>
            </View>
          ))}
        </View>
        <Remark text={`Source: ${table.source}`} />
      </Fold>
    </View>
  );
}

const styles = StyleSheet.create({
  table: {paddingBottom: space.md},
  factor: {
    borderTopColor: palette.rule,
    borderTopWidth: 1,
    marginTop: space.xs,
    paddingTop: space.xs,
  },
});
