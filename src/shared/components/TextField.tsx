import {useRef, useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {corner, lettering, palette, space, tones, touchSize} from '../../theme';
import {AppText} from './AppText';
import {FieldLabel} from './FieldLabel';
import {Line} from './Line';
import {Remark} from './Notice';
import {useReveal} from './Scroller';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onBlur' | 'onFocus'
> {
  label: string;
  unit?: string;
  required?: boolean;
  error?: string | null;
  /** A control beside the box, such as an Add button. */
  beside?: ReactNode;
  onBlur?(): void;
  ref?: Ref<TextInput>;
}

/** A labelled input. Its error and its children sit below it, and scroll into view with it. */
export function TextField({
  label,
  unit,
  required,
  error,
  beside,
  children,
  onBlur,
  ...input
}: TextFieldProps) {
  const whole = useRef<View>(null);
  const reveal = useReveal();
  const [focused, setFocused] = useState(false);
  return (
    <View ref={whole} collapsable={false} style={styles.field}>
      <FieldLabel label={label} required={required} />
      <Line>
        <View
          style={[
            styles.box,
            input.readOnly && styles.locked,
            focused && styles.focused,
            !!error && styles.faulty,
          ]}>
          <TextInput
            aria-label={label}
            aria-required={required}
            aria-invalid={!!error}
            accessibilityHint={unit}
            placeholderTextColor={palette.inkSoft}
            autoComplete="off"
            {...input}
            onFocus={() => {
              setFocused(true);
              reveal(whole.current);
            }}
            onBlur={() => {
              setFocused(false);
              onBlur?.();
            }}
            style={[styles.input, input.multiline && styles.multiline]}
          />
          {unit ? (
            <AppText color={tones.neutral.ink} aria-hidden style={styles.unit}>
              {unit}
            </AppText>
          ) : null}
        </View>
        {beside}
      </Line>
      <Remark tone="failure" text={error} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.xs},
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderRadius: corner.md,
    borderWidth: 1.5,
  },
  locked: {backgroundColor: tones.neutral.fill, borderColor: palette.rule},
  focused: {
    borderColor: palette.brand,
    boxShadow: `0 0 0 1px ${palette.brand}`,
  },
  faulty: {
    borderColor: tones.failure.ink,
    boxShadow: `0 0 0 1px ${tones.failure.ink}`,
  },
  input: {
    flex: 1,
    minHeight: touchSize,
    minWidth: 0,
    paddingHorizontal: space.md,
    color: palette.ink,
    fontSize: lettering.figure.fontSize,
    fontWeight: '600',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 200,
    paddingVertical: space.md,
    fontWeight: '400',
    verticalAlign: 'top',
  },
  unit: {paddingRight: space.md},
});
