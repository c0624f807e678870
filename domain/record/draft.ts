import {seedFrom} from '../grading/sampling';
import {limits} from '../limits';
import {FieldReader, type Fault} from '../numbers/field-reader';
import {
  blankQuality,
  qualityDraftFrom,
  type QualityDraft,
} from '../quality/quality-draft';
import {readQuality, type QualityReading} from '../quality/read-quality';
import {
  blankQuantity,
  quantityDraftFrom,
  type QuantityDraft,
} from '../quantity/quantity-draft';
import {readQuantity, type QuantityReading} from '../quantity/read-quantity';
import type {Job} from '../schemas/job';
import type {Findings, InspectionRecord, Photo, Start} from '../schemas/record';

export const draftSteps = ['quantity', 'quality', 'notes', 'photos'] as const;

export type DraftStep = (typeof draftSteps)[number];

/**
 * An inspection under way. It has no revision of its own: that is the job's
 * `nextRevision`, so deleting a draft spends nothing.
 */
export interface Draft {
  id: string;
  jobId: string;
  start: Start;
  step: DraftStep;
  quantity: QuantityDraft;
  quality: QualityDraft;
  notes: string;
  photos: Photo[];
}

export interface StepFault extends Fault {
  step: DraftStep;
}

export interface DraftReading {
  /** Null until nothing is faulty. */
  findings: Findings | null;
  faults: StepFault[];
  quantity: QuantityReading;
  quality: QualityReading;
}

export function blankDraft(id: string, job: Job, start: Start): Draft {
  return {
    id,
    jobId: job.id,
    start,
    step: 'quantity',
    quantity: blankQuantity(job),
    quality: blankQuality(seedFrom(id)),
    notes: '',
    photos: [],
  };
}

function startOf(record: Start): Start {
  const {
    startedAt,
    startLat,
    startLng,
    gpsAccuracyM,
    distanceM,
    distanceReason,
    mocked,
  } = record;
  return {
    startedAt,
    startLat,
    startLng,
    gpsAccuracyM,
    distanceM,
    distanceReason,
    mocked,
  };
}

/** A draft filled in from a record, with the same photos and sampling plan. */
export function draftFrom(
  id: string,
  record: InspectionRecord,
  start: Start = startOf(record),
): Draft {
  return {
    id,
    jobId: record.jobId,
    start,
    step: 'quantity',
    quantity: quantityDraftFrom(record),
    quality: qualityDraftFrom(record),
    notes: record.notes,
    photos: record.photos,
  };
}

/** Removes a photo, and any condition finding's pointer to it. */
export function withoutPhoto(draft: Draft, photoId: string): Draft {
  const conditions = draft.quality.conditions.map(condition =>
    condition.photoId === photoId ? {...condition, photoId: null} : condition,
  );
  return {
    ...draft,
    photos: draft.photos.filter(photo => photo.id !== photoId),
    quality: {...draft.quality, conditions},
  };
}

export function readDraft(
  draft: Draft,
  job: Parameters<typeof readQuality>[1],
): DraftReading {
  const quantity = readQuantity(draft.quantity);
  const quality = readQuality(draft.quality, job);
  const rest = new FieldReader();
  const notes =
    rest.optionalText(
      'notes',
      draft.notes,
      'Certification notes',
      limits.notesLength,
    ) ?? '';

  const on = (step: DraftStep, found: Fault[]) =>
    found.map(fault => ({...fault, step}));
  const faults = [
    ...on('quantity', quantity.faults),
    ...on('quality', quality.faults),
    ...on('notes', rest.faults),
  ];
  const findings =
    faults.length === 0 && quantity.findings && quality.findings
      ? {
          ...draft.start,
          ...quantity.findings,
          ...quality.findings,
          notes,
          photos: draft.photos,
        }
      : null;
  return {findings, faults, quantity, quality};
}
