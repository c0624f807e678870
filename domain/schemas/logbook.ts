import type {Verdict} from './verification';

/** `queued` and `failed` exist only on the phone. */
export type RecordState =
  | 'queued'
  | 'failed'
  | 'submitted'
  | 'verified'
  | 'mismatch'
  | 'certified'
  | 'rejected'
  | 'cancelled'
  | 'superseded';

/** All that has become of one record. The record itself never changes. */
export interface LogbookEntry {
  inspectionId: string;
  inspectorId: string;
  jobId: string;
  revision: number;
  lotRef: string;
  commodity: string;
  producerName: string;
  warehouseName: string;
  bagsCounted: number;
  netKg: number;
  grade: string;
  recordHash: string;
  /** When the record was sealed. */
  at: string;
  finalState: RecordState;
  receivedAt: string | null;
  /** Set while the warehouse entry is missing. */
  waitingUntil: string | null;
  verdict: Verdict | null;
  /** The platform's decision or cancellation. */
  outcome: {at: string; reason: string | null} | null;
}
