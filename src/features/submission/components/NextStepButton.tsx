import {ActionButton, Remark} from '../../../shared/components';
import type {NextStep} from '../hooks/useNextStep';

export function NextStepButton({step}: {step: NextStep}) {
  return (
    <>
      <Remark tone="failure" text={step.barred} />
      <ActionButton
        label={step.label}
        disabled={step.barred !== null}
        onPress={step.take}
      />
    </>
  );
}
