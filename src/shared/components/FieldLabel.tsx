import {tones} from '../../theme';
import {AppText} from './AppText';

interface FieldLabelProps {
  label: string;
  required?: boolean;
}

/** For the eye only: the control below it carries the same words for screen readers. */
export function FieldLabel({label, required}: FieldLabelProps) {
  return (
    <AppText kind="label" aria-hidden>
      {label}
      {required && (
        <AppText kind="label" color={tones.failure.ink}>
          {' *'}
        </AppText>
      )}
    </AppText>
  );
}
