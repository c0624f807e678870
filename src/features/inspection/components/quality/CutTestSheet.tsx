import {StyleSheet, View} from 'react-native';
import {
  beanSize,
  blankWorksheets,
  CUT_TEST_BEANS,
  measure,
  qualityRules,
  tapsOn,
  type CutTestDraft,
  type Factor,
} from '../../../../../domain';
import {
  ActionButton,
  AppText,
  Fill,
  Icon,
  Remark,
  Tappable,
} from '../../../../shared/components';
import {sentenceCase} from '../../../../shared/utils/words.utils';
import {corner, palette, space} from '../../../../theme';
import {useDraftPart, useForm} from '../../form/form.context';
import {bind} from '../../form/form.fields';
import type {FormStore} from '../../form/form.store';
import {Calculated} from '../form/Calculated';
import {NumberInput} from '../form/DraftInput';
import {Worksheet} from '../form/Worksheet';
import {LimitBar} from './LimitBar';

const editTaps = (
  form: FormStore,
  change: (taps: CutTestDraft['taps']) => string[],
) =>
  form.editQuality(({cutTest}) => ({
    cutTest: {...cutTest, taps: change(cutTest.taps)},
  }));

function TallyButton({
  factor: {key, label},
  disabled,
}: {
  factor: Factor;
  disabled: boolean;
}) {
  const form = useForm();
  const count = useDraftPart(({draft}) => tapsOn(draft.quality.cutTest, key));
  const percent = useDraftPart(({reading}) => reading.quality.readings[key]);
  return (
    <View style={styles.tally}>
      <Tappable
        aria-label={`${label}: ${count}. Add one`}
        disabled={disabled}
        onPress={() => editTaps(form, taps => [...taps, key])}
        style={styles.button}>
        <Icon name="add-circle" size={32} color={palette.onBrand} />
        <Fill>
          <AppText kind="strong" color={palette.onBrand}>
            {label}
          </AppText>
          <AppText kind="caption" color={palette.onBrand}>
            {typeof percent === 'number' ? measure(percent, '%') : ' '}
          </AppText>
        </Fill>
        <AppText kind="display" color={palette.onBrand}>
          {count}
        </AppText>
      </Tappable>
      <LimitBar factorKey={key} />
    </View>
  );
}

export function CutTestSheet({factors}: {factors: Factor[]}) {
  const form = useForm();
  const readOnly = useDraftPart(view => view.readOnly);
  const {beansCut, beansPer100g, taps} = useDraftPart(
    ({draft}) => draft.quality.cutTest,
  );
  const cut = useDraftPart(
    ({reading}) => reading.quality.sheets.cutTest?.beansCut,
  );
  const last = factors.find(({key}) => key === taps.at(-1));
  const used = beansCut !== '' || beansPer100g !== '' || taps.length > 0;
  return (
    <Worksheet
      title="Cut test"
      icon="cut-outline"
      fields="cutTest."
      used={used}
      onClear={() =>
        form.editQuality(() => ({cutTest: blankWorksheets.cutTest}))
      }>
      <Remark
        text={`Cut ${CUT_TEST_BEANS} beans lengthwise. Tap once for each faulty bean, on the first defect below that it has.`}
      />
      <NumberInput
        rule={qualityRules.beansCut}
        binding={bind.cutTest('beansCut')}
        required
        beside={
          beansCut === '' && (
            <ActionButton
              label={`Use ${CUT_TEST_BEANS}`}
              disabled={readOnly}
              onPress={() =>
                bind.cutTest('beansCut').write(form, String(CUT_TEST_BEANS))
              }
            />
          )
        }
      />
      {used && (
        <>
          {factors.map(factor => (
            <TallyButton
              key={factor.key}
              factor={factor}
              disabled={readOnly || taps.length >= (cut ?? 0)}
            />
          ))}
          {taps.length === cut && (
            <Remark tone="waiting" text="Every cut bean is tallied." />
          )}
          <ActionButton
            label={last ? `Undo: ${last.label.toLowerCase()}` : 'Undo'}
            look="outline"
            icon="arrow-undo"
            disabled={readOnly || taps.length === 0}
            onPress={() => editTaps(form, all => all.slice(0, -1))}
          />
          <NumberInput
            rule={qualityRules.beansPer100g}
            binding={bind.cutTest('beansPer100g')}
          />
          <Calculated
            label="Bean size"
            words={({reading}) => {
              const count = reading.quality.sheets.cutTest?.beansPer100g;
              return count ? sentenceCase(beanSize(count)) : null;
            }}
          />
        </>
      )}
    </Worksheet>
  );
}

const styles = StyleSheet.create({
  tally: {gap: space.xs},
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 72,
    backgroundColor: palette.brand,
    borderRadius: corner.xl,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
