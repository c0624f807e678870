import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {corner, palette, tones, type Tone} from '../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(
  ({name, size = 20, color = palette.brand}: IconProps) => (
    <Ionicons aria-hidden name={name} size={size} color={color} />
  ),
);

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({
  name,
  tone = 'brand',
  size = 40,
  round,
}: IconTileProps) {
  const {ink, fill} = tones[tone];
  const borderRadius = round ? corner.round : size / 4;
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, borderRadius, backgroundColor: fill},
      ]}>
      <Icon name={name} size={Math.round(size * 0.56)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
