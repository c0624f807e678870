import {ActivityIndicator, StyleSheet} from 'react-native';
import {corner, palette, space, tones} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

const looks = {
  main: {ink: palette.onBrand, fill: palette.brand, edge: palette.brand},
  outline: {ink: palette.brand, fill: palette.card, edge: palette.brand},
  quiet: {ink: palette.brand, fill: 'transparent', edge: 'transparent'},
  danger: {
    ink: tones.alarm.ink,
    fill: tones.alarm.fill,
    edge: tones.alarm.fill,
  },
  disabled: {
    ink: tones.neutral.ink,
    fill: palette.placeholder,
    edge: palette.placeholder,
  },
};

interface ActionButtonProps {
  label: string;
  onPress(): void;
  look?: Exclude<keyof typeof looks, 'disabled'>;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Takes the rest of its line. */
  fill?: boolean;
}

export function ActionButton({
  label,
  onPress,
  look = 'main',
  icon,
  disabled,
  busy,
  fill,
}: ActionButtonProps) {
  const colours = looks[disabled && look !== 'quiet' ? 'disabled' : look];
  const ink = disabled ? looks.disabled.ink : colours.ink;
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        {backgroundColor: colours.fill, borderColor: colours.edge},
        fill && styles.fill,
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <AppText kind="strong" color={ink} centred style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  color?: string;
}

export function IconButton({label, icon, onPress, color}: IconButtonProps) {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.icon}>
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.lg,
    borderWidth: 1.5,
  },
  fill: {flex: 1},
  label: {flexShrink: 1},
  icon: {alignItems: 'center', justifyContent: 'center'},
});
