import {StyleSheet} from 'react-native';
import {AppText, Line, Remark} from '../../../../shared/components';
import {corner, space, tones} from '../../../../theme';
import {useDraftPart} from '../../form/form.context';
import type {DraftView} from '../../form/form.store';

type Words = (view: DraftView) => string | null | undefined;

/** A figure that the phone works out. It is drawn once there is one. */
export function Calculated({label, words}: {label: string; words: Words}) {
  const value = useDraftPart(words);
  return value ? (
    <Line wrap accessible style={styles.row}>
      <AppText kind="label" color={tones.brand.ink}>
        {label}
      </AppText>
      <AppText kind="strong" color={tones.brand.ink}>
        {value}
      </AppText>
    </Line>
  ) : null;
}

/** A remark on the readings that never blocks. */
export function Advice({
  words,
  tone = 'waiting',
}: {
  words: Words;
  tone?: 'waiting' | 'info';
}) {
  return <Remark tone={tone} text={useDraftPart(words)} />;
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    rowGap: 0,
    backgroundColor: tones.brand.fill,
    borderRadius: corner.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
