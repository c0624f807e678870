import {useMemo, useState} from 'react';
import type {Findings, WarehouseEntry} from '../../../../domain';
import {useRecord} from '../../../services/logbook/logbook.hooks';
import {useWorkspace} from '../../../services/services.context';
import {
  useLicence,
  useWarehouseEntry,
} from '../../../services/workspace/workspace.hooks';
import type {Fact} from '../../../shared/components';
import {useAttempt} from '../../../shared/hooks/useAttempt';
import {useRouter} from '../../../shared/navigation/routes';
import {licenceBar} from '../../../shared/utils/licence.utils';
import {Problem} from '../../../shared/utils/problem.utils';
import {useDraftPart, useForm} from '../form/form.context';
import {changesBetween} from '../words/findings.words';
import {useLock} from './useInspectionForm';

interface Review {
  findings: Findings | null;
  entry: WarehouseEntry | undefined;
  /** What differs from the last record. Null unless this is a revision. */
  changes: Fact[] | null;
  declared: boolean;
  /** Why Submit is disabled, if it is. */
  barred: string | null;
  busy: boolean;
  problem: string | null;
  toggleDeclared(): void;
  submit(): void;
}

export function useReview(): Review {
  const {jobId} = useForm();
  const router = useRouter();
  const workspace = useWorkspace();
  const findings = useDraftPart(({reading}) => reading.findings);
  const previousRecord = useRecord(
    useDraftPart(({job}) => job.inspectionIds.at(-1)),
  ).value;
  const changes = useMemo(
    () =>
      previousRecord && findings
        ? changesBetween(previousRecord, findings)
        : null,
    [previousRecord, findings],
  );
  const expired = licenceBar(useLicence());
  const {busy, problem, run} = useAttempt();
  const [declared, setDeclared] = useState(false);

  return {
    findings,
    entry: useWarehouseEntry(jobId),
    changes,
    declared,
    barred: useLock() ?? expired,
    busy,
    problem,
    toggleDeclared: () => run(async () => setDeclared(!declared)),
    submit: () =>
      run(async () => {
        if (!declared) {
          throw new Problem('Tick the declaration first.');
        }
        const inspectionId = await workspace.submit(jobId);
        const home = {
          name: 'Home',
          key: router.getState().routes[0]?.key,
        } as const;
        router.reset({
          routes: [home, {name: 'Status', params: {inspectionId}}],
        });
      }),
  };
}
