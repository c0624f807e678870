import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../../theme';

interface LineProps extends ViewProps {
  gap?: keyof typeof space;
  /** Aligns the children's tops, where by default their middles are aligned. */
  top?: boolean;
  wrap?: boolean;
}

/** Children side by side. */
export function Line({gap = 'sm', top, wrap, style, ...view}: LineProps) {
  return (
    <View
      {...view}
      style={[
        styles.line,
        {gap: space[gap]},
        top && styles.top,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

/** Takes the rest of its line. */
export function Fill({style, ...view}: ViewProps) {
  return <View {...view} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  top: {alignItems: 'flex-start'},
  wrap: {flexWrap: 'wrap'},
  fill: {flex: 1},
});
