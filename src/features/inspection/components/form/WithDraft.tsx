import type {ReactNode} from 'react';
import {BlankSlate, Page} from '../../../../shared/components';
import {useJobId} from '../../../../shared/navigation/routes';
import {FormContext, useFormStoreFor} from '../../form/form.context';

/** Gives a screen the draft of the job that it was opened for. */
export function WithDraft({children}: {children: ReactNode}) {
  const form = useFormStoreFor(useJobId());
  return form ? (
    <FormContext value={form}>{children}</FormContext>
  ) : (
    <Page title="Inspection">
      <BlankSlate
        icon="document-outline"
        title="This job has no draft"
        hint="It was submitted or deleted."
      />
    </Page>
  );
}
