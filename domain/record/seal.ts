import canonicalize from 'canonicalize';
import type {Job} from '../schemas/job';
import type {Findings, InspectionRecord} from '../schemas/record';

/** Lower-case hex SHA-256 of a text's UTF-8 bytes. */
export type Sha256 = (text: string) => string | Promise<string>;

export const RECORD_SCHEMA_VERSION = 1;

/** Whether two JSON values are equal, whatever the order of their keys. */
export function isSameJson(a: unknown, b: unknown): boolean {
  return canonicalize(a) === canonicalize(b);
}

/** SHA-256 of the RFC 8785 form of a record without its `recordHash`. */
export async function hashRecord(
  record: object,
  sha256: Sha256,
): Promise<string> {
  return sha256(canonicalize({...record, recordHash: undefined}) ?? '');
}

export async function sealRecord(
  {
    id,
    findings,
    job,
    now,
  }: {id: string; findings: Findings; job: Job; now: Date},
  sha256: Sha256,
): Promise<InspectionRecord> {
  const content: Omit<InspectionRecord, 'recordHash'> = {
    ...findings,
    schemaVersion: RECORD_SCHEMA_VERSION,
    id,
    jobId: job.id,
    inspectorId: job.inspectorId,
    revision: job.nextRevision,
    previousHash: job.lastHash,
    submittedAt: now.toISOString(),
    photoIds: findings.photos.map(photo => photo.id),
    declarationAccepted: true,
  };
  return {...content, recordHash: await hashRecord(content, sha256)};
}
