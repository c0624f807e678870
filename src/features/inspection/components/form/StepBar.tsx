import {StyleSheet, View} from 'react-native';
import {draftSteps, isBlank, type DraftStep} from '../../../../../domain';
import {AppText, Icon, Tappable} from '../../../../shared/components';
import {sentenceCase} from '../../../../shared/utils/words.utils';
import {corner, palette, space, tones} from '../../../../theme';
import {useDraftPart, useFlagged, useForm} from '../../form/form.context';
import type {DraftView} from '../../form/form.store';

const CIRCLE = 28;

const looks = {
  current: {ink: palette.onBrand, fill: palette.brand, edge: palette.brand},
  faulty: {...tones.alarm, edge: tones.alarm.fill},
  done: {...tones.final, edge: tones.final.fill},
  ahead: {ink: palette.inkSoft, fill: palette.card, edge: palette.outline},
};

function isDone({draft, reading}: DraftView, step: DraftStep): boolean {
  const hasContent = {
    quantity: true,
    quality: true,
    notes: !isBlank(draft.notes),
    photos: draft.photos.length > 0,
  };
  return hasContent[step] && !reading.faults.some(fault => fault.step === step);
}

function Step({step, index}: {step: DraftStep; index: number}) {
  const form = useForm();
  const flagged = useFlagged();
  const isCurrent = useDraftPart(({draft}) => draft.step === step);
  const done = useDraftPart(view => isDone(view, step)) && !isCurrent;
  const faulty = useDraftPart(
    ({reading}) => flagged && reading.faults.some(fault => fault.step === step),
  );
  const {ink, fill, edge} =
    looks[
      (faulty && 'faulty') ||
        (isCurrent && 'current') ||
        (done ? 'done' : 'ahead')
    ];
  return (
    <Tappable
      role="tab"
      aria-selected={isCurrent}
      aria-label={`${sentenceCase(step)}${faulty ? ', needs attention' : ''}${done ? ', done' : ''}`}
      onPress={() => form.showStep(step)}
      style={styles.step}>
      <View style={[styles.circle, {backgroundColor: fill, borderColor: edge}]}>
        {faulty || done ? (
          <Icon name={faulty ? 'alert' : 'checkmark'} size={18} color={ink} />
        ) : (
          <AppText kind="label" color={ink} maxFontSizeMultiplier={1.3}>
            {index + 1}
          </AppText>
        )}
      </View>
      <AppText
        kind={isCurrent ? 'label' : 'caption'}
        color={isCurrent ? palette.brand : palette.inkSoft}>
        {sentenceCase(step)}
      </AppText>
    </Tappable>
  );
}

export function StepBar() {
  return (
    <View style={styles.bar}>
      <View style={styles.thread} />
      <View role="tablist" style={styles.steps}>
        {draftSteps.map((step, index) => (
          <Step key={step} step={step} index={index} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: palette.card,
    borderBottomColor: palette.rule,
    borderBottomWidth: 1,
  },
  thread: {
    position: 'absolute',
    left: '12.5%',
    right: '12.5%',
    top: space.sm + CIRCLE / 2 - 1,
    height: 2,
    backgroundColor: palette.rule,
  },
  steps: {flexDirection: 'row'},
  step: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingBottom: space.xs,
    paddingTop: space.sm,
  },
  circle: {
    width: CIRCLE,
    height: CIRCLE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 1.5,
  },
});
