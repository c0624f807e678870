import {createContext, useEffect, useState} from 'react';
import {useProvided, useWorkspace} from '../../../services/services.context';
import {useObserved, usePart} from '../../../shared/utils/observable.utils';
import {openFormStore, type DraftView, type FormStore} from './form.store';

export const FormContext = createContext<FormStore | null>(null);

export function useFormStoreFor(jobId: string): FormStore | null {
  const workspace = useWorkspace();
  const [form] = useState(() => openFormStore(workspace, jobId));
  useEffect(() => form?.follow(), [form]);
  return form;
}

export const useForm = () => useProvided(FormContext);

export function useDraftPart<Part>(pick: (view: DraftView) => Part): Part {
  return usePart(useForm().view, pick);
}

export function useFault(field: string): string | undefined {
  return useDraftPart(
    ({reading}) => reading.faults.find(fault => fault.field === field)?.message,
  );
}

export const useFlagged = () => useObserved(useForm().flagged);

/** Runs `arrive` when the form sends the inspector to this field. */
export function useArrival(field: string, arrive: () => void): void {
  const {target} = useForm();
  const isTarget = usePart(target, name => name === field);
  useEffect(() => {
    if (isTarget) {
      target.set(null);
      arrive();
    }
  });
}
