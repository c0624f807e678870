import {useCallback} from 'react';
import {
  hashRecord,
  type InspectionRecord,
  type LogbookEntry,
} from '../../../../domain';
import {
  useLogbookEntries,
  useRecord,
} from '../../../services/logbook/logbook.hooks';
import {useServices} from '../../../services/services.context';
import {useLoaded, type Loaded} from '../../../shared/hooks/useLoaded';
import {useInspectionId, useRouter} from '../../../shared/navigation/routes';

interface RecordView {
  entry: LogbookEntry | undefined;
  record: Loaded<InspectionRecord | null>;
  /** Whether the hash, worked out again here, is the one sealed and the one logged. */
  isIntact: boolean | undefined;
  openStatus(): void;
}

export function useRecordView(): RecordView {
  const inspectionId = useInspectionId();
  const router = useRouter();
  const {crypto} = useServices();
  const [entry] = useLogbookEntries([inspectionId]);
  const record = useRecord(inspectionId);
  const sealed = record.value;
  const hash = useLoaded(
    useCallback(
      async () => sealed && hashRecord(sealed, crypto.sha256),
      [sealed, crypto],
    ),
  ).value;
  return {
    entry,
    record,
    isIntact: hash
      ? hash === sealed?.recordHash && hash === (entry?.recordHash ?? hash)
      : undefined,
    openStatus: () => router.navigate('Status', {inspectionId}, {pop: true}),
  };
}
