import {draftSteps} from '../../../../../domain';
import {
  ActionButton,
  Foot,
  Line,
  Notice,
  Remark,
} from '../../../../shared/components';
import {sentenceCase} from '../../../../shared/utils/words.utils';
import {useDraftPart, useFlagged, useForm} from '../../form/form.context';
import {useDebouncedSaveState} from '../../hooks/useDebouncedSaveState';

function SaveIndicator() {
  const state = useDebouncedSaveState();
  if (state === 'failed') {
    return (
      <Notice
        tone="alarm"
        title="Not saved: storage is full"
        message="Free some space before you close Lotseal."
      />
    );
  }
  return (
    <Remark
      icon="save-outline"
      text={state === 'saved' ? 'Saved on this phone' : 'Saving…'}
    />
  );
}

function FaultList() {
  const flagged = useFlagged();
  const labels = useDraftPart(({reading}) =>
    flagged ? reading.faults.map(fault => fault.label).join(' · ') : '',
  );
  return <Remark tone="failure" text={labels && `To fix: ${labels}`} />;
}

export function FormFoot({onReview}: {onReview(): void}) {
  const form = useForm();
  const readOnly = useDraftPart(view => view.readOnly);
  const next = useDraftPart(
    ({draft}) => draftSteps[draftSteps.indexOf(draft.step) + 1],
  );
  if (readOnly) {
    return <Foot />;
  }
  return (
    <Foot>
      <FaultList />
      <SaveIndicator />
      <Line>
        <ActionButton
          label="Review"
          look={next ? 'outline' : 'main'}
          fill={!next}
          onPress={onReview}
        />
        {next && (
          <ActionButton
            label={`Next: ${sentenceCase(next)}`}
            fill
            onPress={() => form.showStep(next)}
          />
        )}
      </Line>
    </Foot>
  );
}
