import {useCallback, useState} from 'react';
import {limits, SECOND, START_ACCURACY_M} from '../../../../domain';
import type {Shutter} from '../../../services/camera/camera.service';
import {useLiveFix} from '../../../services/location/location.hooks';
import {
  useInFront,
  useServices,
  useWorkspace,
} from '../../../services/services.context';
import {useAttempt} from '../../../shared/hooks/useAttempt';
import {useLoaded} from '../../../shared/hooks/useLoaded';
import {useRouter} from '../../../shared/navigation/routes';
import {withDeadline} from '../../../shared/utils/async.utils';
import {Problem} from '../../../shared/utils/problem.utils';
import {useDraftPart, useForm} from '../form/form.context';

interface CameraControls {
  state: 'waiting' | 'refused' | 'faulty' | 'running';
  count: number;
  isFull: boolean;
  hasTorch: boolean;
  torch: boolean;
  canShoot: boolean;
  problem: string | null;
  onReady(shutter: Shutter): void;
  onFault(): void;
  toggleTorch(): void;
  shoot(): void;
  retry(): void;
  close(): void;
}

const CAPTURE_LIMIT = 12 * SECOND;

const noAnswer = () =>
  new Problem('The camera did not answer. Your draft is safe. Try again.');

export function useCamera(): CameraControls {
  const {jobId} = useForm();
  const {camera} = useServices();
  const {photos} = useWorkspace();
  const count = useDraftPart(({draft}) => draft.photos.length);
  const start = useDraftPart(({draft}) => draft.start);
  const allowed = useLoaded(camera.request);
  const inFront = useInFront();
  const {fix} = useLiveFix(allowed.value === true);
  const {busy, problem, run} = useAttempt();
  const [shutter, setShutter] = useState<Shutter | null>(null);
  const [faulty, setFaulty] = useState(false);
  const [torch, setTorch] = useState(false);

  const isFull = count >= limits.photos;
  const isRunning = allowed.value === true && inFront;
  const isRefused = allowed.value === false || allowed.problem !== undefined;
  const state =
    (faulty && 'faulty') ||
    (isRefused && 'refused') ||
    (isRunning ? 'running' : 'waiting');
  // A shot never waits for GPS: under a roof it takes the place where the inspection began.
  const place =
    fix && fix.accuracyM <= START_ACCURACY_M
      ? fix
      : {lat: start.startLat, lng: start.startLng};

  return {
    state,
    count,
    isFull,
    hasTorch: shutter?.hasTorch === true,
    torch,
    canShoot: state === 'running' && shutter !== null && !busy && !isFull,
    problem,
    onReady: setShutter,
    onFault: useCallback(() => setFaulty(true), []),
    toggleTorch: () => setTorch(!torch),
    shoot: () =>
      run(
        async () =>
          shutter &&
          photos.add(
            jobId,
            await withDeadline(shutter.capture(), CAPTURE_LIMIT, noAnswer),
            place,
          ),
      ),
    retry() {
      setFaulty(false);
      setShutter(null);
      allowed.retry();
    },
    close: useRouter().goBack,
  };
}
