import {StyleSheet, View} from 'react-native';
import {
  checkLimit,
  findFactor,
  gradesOf,
  SUBSTANDARD,
} from '../../../../../domain';
import {AppText, Remark} from '../../../../shared/components';
import {corner, tones} from '../../../../theme';
import {useDraftPart} from '../../form/form.context';

const bandName = (grade: string) =>
  grade === SUBSTANDARD ? 'Out' : grade.replace(/^Grade\s*/i, '');

/** A reading against the requested grade's limit: in words, and as its place across the grades. */
export function LimitBar({factorKey}: {factorKey: string}) {
  const {standardTable: table, requestedGrade} = useDraftPart(view => view.job);
  const value =
    useDraftPart(({reading}) => reading.quality.readings[factorKey]) ?? null;
  const factor = table && findFactor(table, factorKey);
  if (!factor) {
    return null;
  }

  const {words, within, rank} = checkLimit(
    table,
    requestedGrade,
    factor,
    value,
  );
  if (within === null) {
    return <Remark text={words} />;
  }
  return (
    <>
      <Remark tone={within ? 'success' : 'waiting'} text={words} />
      <View aria-hidden style={styles.bands}>
        {gradesOf(table).map((grade, index) => {
          const reached = {
            ink: tones.final.ink,
            fill: tones[within ? 'success' : 'waiting'].ink,
          };
          const {ink, fill} = index === rank ? reached : tones.neutral;
          return (
            <AppText
              key={grade}
              kind="label"
              color={ink}
              fill
              centred
              numberOfLines={1}
              style={{backgroundColor: fill}}>
              {bandName(grade)}
            </AppText>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bands: {
    flexDirection: 'row',
    gap: 2,
    borderRadius: corner.sm,
    overflow: 'hidden',
  },
});
