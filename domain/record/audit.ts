import {isLicenceValid} from '../licence';
import {checkStart, START_ACCURACY_M, warehouseOf} from '../place';
import {assessFindings, needsAflatoxin} from '../quality/assessment';
import type {Job} from '../schemas/job';
import type {InspectionRecord} from '../schemas/record';
import type {Audit, Flag} from '../schemas/verification';
import {draftFrom, readDraft} from './draft';
import {isSameJson} from './seal';

export interface AuditContext {
  job: Job;
  licenceExpiry: string;
  receivedAt: Date;
  /** The hash of the document as it was received. */
  recomputedHash: string;
  /** The hash of each photo that the server holds for this inspector, by id. */
  heldPhotos: ReadonlyMap<string, string>;
  photoUsedElsewhere: boolean;
}

/**
 * Puts a record back through the form. It keeps every limit, and agrees with
 * its worksheets, only if the form would have sealed the same figures.
 */
function formProblems(record: InspectionRecord, job: Job): string[] {
  const {findings, faults} = readDraft(draftFrom(record.id, record), {
    ...record,
    commodity: job.commodity,
  });
  if (!findings) {
    return faults.map(
      ({label, message}) => `${label.toLowerCase()} is not valid: ${message}`,
    );
  }
  if (!isSameJson({...record, ...findings}, record)) {
    return ['figures do not agree with their worksheets'];
  }
  return needsAflatoxin(job) && record.aflatoxinPpb === null
    ? ['aflatoxin reading is missing']
    : [];
}

function named<Name extends string>(checks: [Name, boolean][]): Name[] {
  return checks.filter(([, holds]) => holds).map(([name]) => name);
}

/** What makes a record a mismatch on its own, and what the platform should know of it. */
export function auditRecord(
  record: InspectionRecord,
  context: AuditContext,
): Audit {
  const {job, licenceExpiry, heldPhotos} = context;
  const start = checkStart(
    {
      lat: record.startLat,
      lng: record.startLng,
      accuracyM: record.gpsAccuracyM,
    },
    warehouseOf(job),
  );
  const photoIds = record.photos.map(photo => photo.id);
  const assessment = assessFindings(job, record);

  const problems = named([
    [
      'record hash does not match its contents',
      context.recomputedHash !== record.recordHash,
    ],
    [
      'record does not follow the last revision',
      record.previousHash !== job.lastHash,
    ],
    [
      'sealed after the licence expired',
      !isLicenceValid(licenceExpiry, new Date(record.submittedAt)),
    ],
    [`GPS fix is worse than ${START_ACCURACY_M} m`, start.verdict === 'weak'],
    [
      'started far from the warehouse with no reason',
      start.verdict === 'far' && !record.distanceReason,
    ],
    [
      'photo list does not match the photos',
      !isSameJson(photoIds, record.photoIds),
    ],
    ...record.photos.map(({id, sha256}, index): [string, boolean] => [
      `photo ${index + 1} is missing or does not match its hash`,
      heldPhotos.get(id) !== sha256,
    ]),
  ]);
  const flags = named<Flag>([
    ['started_far_away', start.verdict === 'far'],
    ['mocked_position', record.mocked],
    [
      'received_after_licence_expired',
      !isLicenceValid(licenceExpiry, context.receivedAt),
    ],
    ['photo_used_for_another_job', context.photoUsedElsewhere],
    ['grade_above_suggestion', assessment.gradeAboveSuggestion],
    ['aflatoxin_over_limit', assessment.aflatoxinOverLimit],
    ['live_insects', assessment.liveInsects],
  ]);
  return {
    problems: [...formProblems(record, job), ...problems],
    flags,
    suggestion: assessment.suggestion,
  };
}
