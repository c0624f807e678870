import {StyleSheet, Text, type TextProps} from 'react-native';
import {lettering, palette, type Lettering} from '../../theme';

interface AppTextProps extends TextProps {
  kind?: Lettering;
  color?: string;
  soft?: boolean;
  /** Takes the rest of its row, and wraps there. */
  fill?: boolean;
  centred?: boolean;
}

export function AppText({
  kind = 'body',
  color,
  soft,
  fill,
  centred,
  style,
  ...text
}: AppTextProps) {
  return (
    <Text
      {...text}
      style={[
        kinds[kind],
        soft ? styles.soft : styles.plain,
        fill && styles.fill,
        centred && styles.centred,
        color !== undefined && {color},
        style,
      ]}
    />
  );
}

const kinds = StyleSheet.create(lettering);

const styles = StyleSheet.create({
  plain: {color: palette.ink},
  soft: {color: palette.inkSoft},
  fill: {flex: 1},
  centred: {textAlign: 'center'},
});
