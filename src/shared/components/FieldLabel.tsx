import {memo} from 'react';
import {tones} from '../../theme';
import {AppText} from './AppText';

interface FieldLabelProps {
  label: string;
  required?: boolean;
}

/** Hidden from screen readers, because the associated control has `label` as its `aria-label`. */
export const FieldLabel = memo(({label, required}: FieldLabelProps) => (
  <AppText kind="label" aria-hidden>
    {label}
    {required && (
      <AppText kind="label" color={tones.failure.ink}>
        {' *'}
      </AppText>
    )}
  </AppText>
));
