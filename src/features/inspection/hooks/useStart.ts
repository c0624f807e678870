import {useEffect, useState} from 'react';
import {
  checkStart,
  FieldReader,
  SECOND,
  warehouseOf,
  type Fix,
  type Job,
  type StartCheck,
} from '../../../../domain';
import {useLiveFix} from '../../../services/location/location.hooks';
import type {LocationObstacle} from '../../../services/location/location.service';
import {useServices, useWorkspace} from '../../../services/services.context';
import {useSavedJob} from '../../../services/workspace/workspace.hooks';
import {useAttempt} from '../../../shared/hooks/useAttempt';
import {useJobId, useOpenForm} from '../../../shared/navigation/routes';

export interface Starting {
  job: Job | undefined;
  fix: Fix | null;
  check: StartCheck | null;
  obstacle: LocationObstacle | null;
  /** True once the search has gone on long enough to suggest moving. */
  isSlow: boolean;
  reason: string;
  reasonFault: string | null;
  busy: boolean;
  problem: string | null;
  setReason(reason: string): void;
  ask(): void;
  openSettings(obstacle: LocationObstacle): void;
  start(): void;
}

const SLOW_AFTER = 8 * SECOND;

export function useStart(): Starting {
  const jobId = useJobId();
  const job = useSavedJob(jobId)?.job;
  const {work, clock, logbook} = useWorkspace();
  const {location} = useServices();
  const openForm = useOpenForm();
  const {fix, obstacle, ask} = useLiveFix(true);
  const {busy, problem, run} = useAttempt();
  const [reason, setReason] = useState('');
  const [flagged, setFlagged] = useState(false);
  const [isSlow, setIsSlow] = useState(false);

  const check = fix && job ? checkStart(fix, warehouseOf(job)) : null;
  const reader = new FieldReader();
  const distanceReason =
    check?.verdict === 'far' ? reader.text('reason', reason, 'Reason') : null;
  const [fault] = reader.faults;

  function start() {
    setFlagged(true);
    if (fix && check && check.verdict !== 'weak' && !fault) {
      void run(async () => {
        const lastId = job?.inspectionIds.at(-1);
        const begun = {
          startedAt: clock.now().toISOString(),
          startLat: fix.lat,
          startLng: fix.lng,
          gpsAccuracyM: Math.ceil(fix.accuracyM),
          distanceM: check.distanceM,
          distanceReason,
          mocked: fix.mocked,
        };
        await work.start(
          jobId,
          begun,
          lastId ? await logbook.record(lastId) : null,
        );
        openForm(jobId);
      });
    }
  }

  useEffect(() => {
    void ask();
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER);
    return () => clearTimeout(timer);
  }, [ask]);

  const startsByItself = check?.verdict === 'near' && !busy && !problem;
  useEffect(() => {
    if (startsByItself) {
      start();
    }
  });

  return {
    job,
    fix,
    check,
    obstacle,
    isSlow,
    reason,
    reasonFault: (flagged && fault?.message) || null,
    busy,
    problem,
    setReason,
    ask,
    openSettings: location.openSettings,
    start,
  };
}
