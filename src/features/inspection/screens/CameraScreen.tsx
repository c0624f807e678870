import {StyleSheet, View} from 'react-native';
import {limits} from '../../../../domain';
import {useServices} from '../../../services/services.context';
import {
  ActionButton,
  AppText,
  Fill,
  Icon,
  Line,
  Notice,
  Tappable,
} from '../../../shared/components';
import {corner, palette, space} from '../../../theme';
import {WithDraft} from '../components/form/WithDraft';
import {Darkroom} from '../components/photos/Darkroom';
import {useCamera} from '../hooks/useCamera';

const troubles = {
  refused: {
    title: 'Lotseal may not use the camera',
    message:
      'Allow it in the phone’s settings. You can also submit with no photos.',
  },
  faulty: {
    title: 'The camera stopped',
    message: 'Close any other app that uses it. Your draft is safe.',
  },
};

function CameraView() {
  const {Viewfinder, openSettings} = useServices().camera;
  const camera = useCamera();
  const {state, torch, canShoot} = camera;

  const footer = (
    <Line>
      <Fill style={styles.torchSide}>
        {camera.hasTorch && (
          <Tappable
            role="switch"
            aria-checked={torch}
            onPress={camera.toggleTorch}
            style={styles.torch}>
            <Icon
              name={torch ? 'flash' : 'flash-off-outline'}
              size={24}
              color={palette.onBrand}
            />
            <AppText kind="label" color={palette.onBrand}>
              Torch
            </AppText>
          </Tappable>
        )}
      </Fill>
      <Tappable
        aria-label="Take photo"
        disabled={!canShoot}
        onPress={camera.shoot}
        style={styles.ring}>
        <View style={[styles.shutter, !canShoot && styles.resting]} />
      </Tappable>
      <Fill style={styles.doneSide}>
        <ActionButton label="Done" look="outline" onPress={camera.close} />
      </Fill>
    </Line>
  );
  return (
    <Darkroom
      title={`${camera.count} of ${limits.photos} photos`}
      onClose={camera.close}
      footer={footer}>
      {state === 'running' && (
        <Viewfinder
          torch={torch}
          onReady={camera.onReady}
          onFault={camera.onFault}
        />
      )}
      <View style={styles.notices}>
        {(state === 'refused' || state === 'faulty') && (
          <Notice tone="waiting" {...troubles[state]}>
            {state === 'refused' && (
              <ActionButton label="Open settings" onPress={openSettings} />
            )}
            <ActionButton
              label="Try again"
              look="outline"
              onPress={camera.retry}
            />
          </Notice>
        )}
        {camera.problem && <Notice tone="failure" title={camera.problem} />}
        {camera.isFull && (
          <Notice tone="info" title={`That is all ${limits.photos} photos.`} />
        )}
      </View>
    </Darkroom>
  );
}

export function CameraScreen() {
  return (
    <WithDraft>
      <CameraView />
    </WithDraft>
  );
}

const styles = StyleSheet.create({
  notices: {gap: space.sm, padding: space.lg},
  torchSide: {alignItems: 'flex-start'},
  doneSide: {alignItems: 'flex-end'},
  torch: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
  ring: {
    width: 76,
    height: 76,
    borderColor: palette.onBrand,
    borderRadius: corner.round,
    borderWidth: 3,
    padding: space.xs,
  },
  shutter: {
    flex: 1,
    backgroundColor: palette.onBrand,
    borderRadius: corner.round,
  },
  resting: {backgroundColor: palette.outline},
});
