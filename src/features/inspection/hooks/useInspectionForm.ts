import {useFocusEffect} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {DraftStep, Job} from '../../../../domain';
import {useServices, useWorkspace} from '../../../services/services.context';
import {useSavedJob} from '../../../services/workspace/workspace.hooks';
import {useAttempt} from '../../../shared/hooks/useAttempt';
import {useRouter} from '../../../shared/navigation/routes';
import {useDraftPart, useForm} from '../form/form.context';

interface InspectionForm {
  job: Job;
  step: DraftStep;
  /** Why the draft can no longer be edited, if it cannot. */
  lock: string | null;
  deleting: boolean;
  problem: string | null;
  setDeleting(deleting: boolean): void;
  deleteDraft(): void;
  review(): void;
  leave(): void;
}

export function useLock(): string | null {
  const withdrawn = useSavedJob(useForm().jobId)?.withdrawn;
  const reason = withdrawn
    ? `This job was ${withdrawn}.`
    : 'This job already has a record.';
  return useDraftPart(view => view.readOnly) ? reason : null;
}

export function useInspectionForm(): InspectionForm {
  const form = useForm();
  const {jobId} = form;
  const router = useRouter();
  const {openForm, discard} = useWorkspace();
  const {problem, run} = useAttempt();
  const [deleting, setDeleting] = useState(false);

  useFocusEffect(useServices().keepAwake);
  useEffect(() => {
    openForm.set(jobId);
    return () => openForm.set(null);
  }, [openForm, jobId]);

  return {
    job: useDraftPart(view => view.job),
    step: useDraftPart(({draft}) => draft.step),
    lock: useLock(),
    deleting,
    problem,
    setDeleting,
    deleteDraft: () =>
      run(async () => {
        await discard(jobId);
        router.goBack();
      }),
    review: () => form.showFaults() || router.navigate('Review', {jobId}),
    leave: router.goBack,
  };
}
