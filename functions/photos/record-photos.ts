import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import type {InspectionRecord} from '../../domain';
import type {Collections, StoredPhoto} from '../core/collections';

/** Looks up every stored copy of a record's photos, without their bytes. */
export async function findRecordPhotos(
  db: Collections,
  tx: Transaction,
  record: InspectionRecord | undefined,
) {
  const photos = record?.photos ?? [];
  const query = () =>
    db.photos
      .where(
        'sha256',
        'in',
        photos.map(photo => photo.sha256),
      )
      .select('inspectorId', 'sha256', 'jobIds');
  const docs = photos.length > 0 ? (await tx.get(query())).docs : [];
  const copies = docs.map(doc => ({
    id: doc.id,
    ...(doc.data() as Pick<StoredPhoto, 'inspectorId' | 'sha256' | 'jobIds'>),
  }));
  const own = copies.filter(
    copy =>
      copy.inspectorId === record?.inspectorId &&
      photos.some(photo => photo.id === copy.id),
  );

  return {
    heldPhotos: new Map(own.map(copy => [copy.id, copy.sha256])),
    photoUsedElsewhere: copies.some(copy =>
      copy.jobIds.some(jobId => jobId !== record?.jobId),
    ),
    /** Keeps them for good, as evidence for the job. */
    keepFor(jobId: string) {
      for (const copy of own.filter(({jobIds}) => !jobIds.includes(jobId))) {
        tx.update(db.photos.doc(copy.id), {
          jobIds: FieldValue.arrayUnion(jobId),
          expiresAt: null,
        });
      }
    },
  };
}
