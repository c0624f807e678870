import {useEffect, useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import {
  figure,
  isBlank,
  type NumberRule,
  type Total,
} from '../../../../../domain';
import {
  Remark,
  TextField,
  type TextFieldProps,
} from '../../../../shared/components';
import {
  useArrival,
  useDraftPart,
  useFault,
  useFlagged,
  useForm,
} from '../../form/form.context';
import type {Binding} from '../../form/form.fields';
import type {DraftView} from '../../form/form.store';

// "10," is a fault only on the way to "10,050", so a fault waits for a pause.
const PAUSE_MS = 900;

interface DraftInputProps extends TextFieldProps {
  binding: Binding;
  /** The field that the keyboard's Next key goes to. */
  next?: string;
}

export function DraftInput({
  binding,
  next,
  value,
  readOnly,
  ...field
}: DraftInputProps) {
  const form = useForm();
  const input = useRef<TextInput>(null);
  const typed = useDraftPart(({draft}) => binding.read(draft));
  const isLocked = useDraftPart(view => view.readOnly) || readOnly;
  const fault = useFault(binding.field);
  const flagged = useFlagged();
  const [typing, setTyping] = useState(false);
  const text = value ?? typed;

  useEffect(() => {
    const timer = typing
      ? setTimeout(() => setTyping(false), PAUSE_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [typing, text]);
  useArrival(binding.field, () =>
    isLocked && next && !fault ? form.target.set(next) : input.current?.focus(),
  );

  return (
    <TextField
      ref={input}
      value={text}
      readOnly={isLocked}
      error={!typing && (flagged || readOnly || !isBlank(text)) ? fault : null}
      onChangeText={changed => {
        setTyping(true);
        binding.write(form, changed);
      }}
      onBlur={() => setTyping(false)}
      {...(!field.multiline && {
        enterKeyHint: next ? 'next' : 'done',
        blurOnSubmit: !next,
        onSubmitEditing: () => form.target.set(next ?? null),
      })}
      {...field}
    />
  );
}

interface NumberInputProps extends Omit<DraftInputProps, 'label'> {
  rule: NumberRule;
}

export function NumberInput({rule, ...input}: NumberInputProps) {
  return (
    <DraftInput
      label={rule.label}
      unit={rule.unit}
      inputMode={rule.whole ? 'numeric' : 'decimal'}
      {...input}
    />
  );
}

interface TotalInputProps extends NumberInputProps {
  total(view: DraftView): Total;
  /** What fills the field when a worksheet has taken it over. */
  source: string;
}

/** One of the fields that a record needs. While its worksheet is in use it cannot be typed in. */
export function TotalInput({
  total,
  source,
  children,
  value,
  ...input
}: TotalInputProps) {
  const worked = useDraftPart(view => {
    const {fromWorksheet, value: result} = total(view);
    return fromWorksheet ? (result === null ? '' : figure(result)) : undefined;
  });
  return (
    <NumberInput
      required
      {...input}
      value={worked ?? value}
      readOnly={worked !== undefined}>
      {worked !== undefined && (
        <Remark icon="calculator-outline" text={`From ${source}.`} />
      )}
      {children}
    </NumberInput>
  );
}
