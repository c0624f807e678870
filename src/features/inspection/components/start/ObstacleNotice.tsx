import type {LocationObstacle} from '../../../../services/location/location.service';
import {ActionButton, Notice} from '../../../../shared/components';

const words: Record<LocationObstacle, {title: string; message: string}> = {
  denied: {
    title: 'Location permission is denied',
    message:
      'An inspection cannot start without it. Allow location now, or in the phone’s settings.',
  },
  blocked: {
    title: 'Location is blocked for Lotseal',
    message:
      'The phone will not ask again. In settings, open Permissions, then Location, and allow it while using the app.',
  },
  approximate: {
    title: 'Lotseal has only your approximate location',
    message:
      'That cannot show that you are at the warehouse. In settings, open Location and turn on precise location.',
  },
  off: {
    title: 'Location is switched off',
    message:
      'Turn on Location in the phone’s settings. It needs no signal or data.',
  },
};

interface ObstacleNoticeProps {
  obstacle: LocationObstacle;
  onAsk(): void;
  onSettings(obstacle: LocationObstacle): void;
}

export function ObstacleNotice({
  obstacle,
  onAsk,
  onSettings,
}: ObstacleNoticeProps) {
  return (
    <Notice tone="waiting" icon="location" {...words[obstacle]}>
      <ActionButton
        label="Open settings"
        icon="settings-outline"
        onPress={() => onSettings(obstacle)}
      />
      <ActionButton
        label={obstacle === 'denied' ? 'Allow location' : 'Try again'}
        look="outline"
        onPress={onAsk}
      />
    </Notice>
  );
}
