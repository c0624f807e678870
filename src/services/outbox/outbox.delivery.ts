import type {InspectionRecord, Photo} from '../../../domain';
import type {JobsStore} from '../jobs/jobs.store';
import type {PhotoStore} from '../photo-store/photo-store.service';
import type {PhotoFiles} from '../photos/photos.store';
import {ServerFailure, type Database} from '../server/server.service';
import type {WorkStore} from '../work/work.store';

export interface DeliveryParts {
  work: WorkStore;
  jobs: JobsStore;
  photos: PhotoFiles;
  database(): Promise<Database>;
  photoStore(): Promise<PhotoStore>;
}

/** Which photo of the record is going up, counted from 1, and how much of it has. */
export interface PhotoProgress {
  photo: number;
  fraction: number;
}

/** Null once uploaded, or why it never can be. A passing fault rejects. */
export async function uploadPhoto(
  {work, photos, photoStore}: DeliveryParts,
  jobId: string,
  photo: Photo,
  onProgress?: (fraction: number) => void,
): Promise<string | null> {
  if (!(await photos.isIntact(photo))) {
    return 'is gone from this phone or damaged.';
  }
  try {
    await (await photoStore()).put(photos.pathOf(photo.id), onProgress);
  } catch (error) {
    if (error instanceof ServerFailure && error.kind === 'refused') {
      return `was refused. ${error.message}`;
    }
    throw error;
  }
  work.markUploads(jobId, uploaded => [...uploaded, photo.id]);
  return null;
}

async function whyRefused(
  {jobs, database}: DeliveryParts,
  record: InspectionRecord,
): Promise<string> {
  const job = await (await database()).fetchJob(record.jobId);
  jobs.takeFetched(record.jobId, job);
  if (!job) {
    return 'The job was reassigned before this record reached the server.';
  }
  if (job.cancelledAt) {
    return 'The job was cancelled before this record reached the server.';
  }
  return job.nextRevision === record.revision
    ? 'The server refused this record.'
    : 'Another record for this job reached the server first.';
}

/** Photos first, then the record. Null once the server holds it, or why it never will. */
export async function deliverRecord(
  parts: DeliveryParts,
  record: InspectionRecord,
  onProgress: (progress: PhotoProgress | null) => void,
): Promise<string | null> {
  const missing =
    record.photos.length > 0
      ? await (await parts.photoStore()).missing(record.photos)
      : [];
  parts.work.markUploads(record.jobId, () =>
    record.photoIds.filter(id => !missing.includes(id)),
  );
  for (const [index, photo] of record.photos.entries()) {
    if (missing.includes(photo.id)) {
      const report = (fraction: number) =>
        onProgress({photo: index + 1, fraction});
      report(0);
      const failure = await uploadPhoto(parts, record.jobId, photo, report);
      if (failure) {
        return `Photo ${index + 1} ${failure}`;
      }
    }
  }
  onProgress(null);

  const database = await parts.database();
  const isHeld =
    (await database.sendRecord(record)) ||
    (await database.fetchRecord(record.id))?.recordHash === record.recordHash;
  return isHeld ? null : whyRefused(parts, record);
}
