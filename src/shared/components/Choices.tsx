import {StyleSheet, View} from 'react-native';
import {corner, palette, space} from '../../theme';
import {AppText} from './AppText';
import {FieldLabel} from './FieldLabel';
import {Icon} from './Icon';
import {Line} from './Line';
import {Tappable} from './Tappable';

interface ChoicesProps<Value> {
  label: string;
  options: readonly Value[];
  /** One value, or a list where several can be chosen. */
  chosen: Value | null | readonly Value[];
  onPress(value: Value): void;
  nameOf?(value: Value): string;
  required?: boolean;
  disabled?: boolean;
}

/** A labelled set of chips. */
export function Choices<Value extends string>({
  label,
  options,
  chosen,
  onPress,
  nameOf = String,
  required,
  disabled,
}: ChoicesProps<Value>) {
  const isMany = Array.isArray(chosen);
  return (
    <View style={styles.group}>
      <FieldLabel label={label} required={required} />
      <Line wrap role={isMany ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map(option => {
          const isChosen = isMany ? chosen.includes(option) : chosen === option;
          return (
            <Tappable
              key={option}
              role={isMany ? 'checkbox' : 'radio'}
              aria-checked={isChosen}
              disabled={disabled}
              onPress={() => onPress(option)}
              style={[styles.chip, isChosen && styles.chosen]}>
              {isChosen && (
                <Icon name="checkmark" size={16} color={palette.onBrand} />
              )}
              <AppText
                kind="strong"
                color={isChosen ? palette.onBrand : undefined}
                style={styles.name}>
                {nameOf(option)}
              </AppText>
            </Tappable>
          );
        })}
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: space.sm},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    // With the tick in place of this padding, a chip keeps its width when chosen.
    paddingHorizontal: space.xl,
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderRadius: corner.round,
    borderWidth: 1.5,
  },
  chosen: {
    backgroundColor: palette.brand,
    borderColor: palette.brand,
    paddingHorizontal: space.xl / 2,
  },
  name: {flexShrink: 1},
});
