import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {touchSize} from '../../theme';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Under every control: a role, room for a thumb, and a sign of being pressed. */
export function Tappable({style, ...pressable}: TappableProps) {
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: touchSize, minWidth: touchSize},
  pressed: {opacity: 0.65},
});
