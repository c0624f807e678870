import {StyleSheet} from 'react-native';
import type {JobState, RecordState} from '../../../domain';
import {corner, space, tones, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Line} from './Line';

export type Status = JobState | RecordState | 'reassigned';

interface PillLook {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const statusLooks: Record<Status, PillLook> = {
  assigned: {label: 'Assigned', tone: 'neutral', icon: 'clipboard-outline'},
  in_progress: {label: 'In progress', tone: 'brand', icon: 'create-outline'},
  queued: {label: 'Queued', tone: 'waiting', icon: 'time-outline'},
  failed: {label: 'Not sent', tone: 'failure', icon: 'alert-circle-outline'},
  submitted: {label: 'Sent', tone: 'info', icon: 'paper-plane-outline'},
  verified: {
    label: 'Verified',
    tone: 'success',
    icon: 'checkmark-circle-outline',
  },
  mismatch: {label: 'Mismatch', tone: 'failure', icon: 'git-compare-outline'},
  certified: {label: 'Certified', tone: 'final', icon: 'ribbon-outline'},
  rejected: {label: 'Rejected', tone: 'alarm', icon: 'close-circle-outline'},
  cancelled: {label: 'Cancelled', tone: 'neutral', icon: 'ban-outline'},
  reassigned: {label: 'Reassigned', tone: 'neutral', icon: 'people-outline'},
  superseded: {label: 'Superseded', tone: 'neutral', icon: 'copy-outline'},
};

export function Pill({label, tone, icon}: PillLook) {
  const {ink, fill} = tones[tone];
  return (
    <Line gap="xs" style={[styles.pill, {backgroundColor: fill}]}>
      <Icon name={icon} size={14} color={ink} />
      <AppText kind="label" color={ink}>
        {label}
      </AppText>
    </Line>
  );
}

export function StatusPill({status}: {status: Status}) {
  return <Pill {...statusLooks[status]} />;
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: corner.round,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
});
