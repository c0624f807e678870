import {ActivityIndicator, StyleSheet} from 'react-native';
import {
  START_ACCURACY_M,
  START_RADIUS_M,
  type Fix,
  type StartCheck,
} from '../../../../../domain';
import {AppText, Fill, Line, Panel} from '../../../../shared/components';
import {distanceWords} from '../../../../shared/utils/words.utils';
import {corner, palette, space, tones} from '../../../../theme';

interface GaugeProps {
  label: string;
  metres: number | undefined;
  limitM: number;
}

function Gauge({label, metres, limitM}: GaugeProps) {
  const isWithin = metres !== undefined && metres <= limitM;
  const {ink, fill} =
    metres === undefined
      ? tones.neutral
      : tones[isWithin ? 'success' : 'waiting'];
  return (
    <Fill accessible style={[styles.gauge, {backgroundColor: fill}]}>
      <AppText kind="label" color={ink}>
        {label}
      </AppText>
      <AppText kind="display" color={ink}>
        {metres === undefined ? '–' : distanceWords(metres)}
      </AppText>
      <AppText kind="caption" color={ink}>
        {isWithin ? 'Within' : 'Needs'} {limitM} m
      </AppText>
    </Fill>
  );
}

export function FixPanel({
  fix,
  check,
}: {
  fix: Fix | null;
  check: StartCheck | null;
}) {
  return (
    <Panel title="Your position" icon="locate">
      <Line style={styles.gauges}>
        <Gauge
          label="Accuracy"
          metres={fix?.accuracyM}
          limitM={START_ACCURACY_M}
        />
        <Gauge
          label="Distance"
          metres={check?.distanceM}
          limitM={START_RADIUS_M}
        />
      </Line>
      {(!check || check.verdict === 'weak') && (
        <Line aria-live="polite">
          <ActivityIndicator aria-hidden color={palette.brand} />
          <AppText fill>
            {check ? 'Waiting for a better GPS fix…' : 'Looking for a GPS fix…'}
          </AppText>
        </Line>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  gauges: {alignItems: 'stretch'},
  gauge: {borderRadius: corner.lg, padding: space.md},
});
