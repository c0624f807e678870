import type {Job} from '../schemas/job';
import type {LogbookEntry} from '../schemas/logbook';
import type {RecordSummary} from '../schemas/record';

/** A record's line in the logbook, before the server has said anything of it. */
export function logbookEntryFor(
  record: RecordSummary,
  job: Pick<Job, 'producerName' | 'warehouseName'>,
  finalState: LogbookEntry['finalState'],
): LogbookEntry {
  return {
    inspectionId: record.id,
    inspectorId: record.inspectorId,
    jobId: record.jobId,
    revision: record.revision,
    lotRef: record.lotRef,
    commodity: record.commodity,
    producerName: job.producerName,
    warehouseName: job.warehouseName,
    bagsCounted: record.bagsCounted,
    netKg: record.netKg,
    grade: record.grade,
    recordHash: record.recordHash,
    at: record.submittedAt,
    finalState,
    receivedAt: null,
    waitingUntil: null,
    verdict: null,
    outcome: null,
  };
}
