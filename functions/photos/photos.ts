import {FieldPath, Timestamp} from 'firebase-admin/firestore';
import {DAY, type Inspector, type PhotoRef} from '../../domain';
import type {Backend} from '../core/backend';
import type {StoredPhoto} from '../core/collections';
import {sha256} from '../core/digest';
import {found, invalid, Refusal} from '../core/refusal';

const UNUSED_LIFETIME = 30 * DAY;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

export const notJpeg = () =>
  new Refusal('wrong_type', 'A photo must be a JPEG.');

/** Another inspector's photo answers as one that does not exist. */
function ownedBy(
  inspector: Inspector,
  photo: StoredPhoto | undefined,
): StoredPhoto {
  return found(
    photo?.inspectorId === inspector.id ? photo : undefined,
    'photo',
  );
}

export async function storePhoto(
  {db, now}: Backend,
  inspector: Inspector,
  claimed: PhotoRef,
  bytes: Buffer,
): Promise<void> {
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    throw notJpeg();
  }
  if (sha256(bytes) !== claimed.sha256) {
    throw invalid('sha256', 'Does not match the bytes that arrived');
  }
  const ref = db.photos.doc(claimed.id);
  await db.transact(async tx => {
    const held = (await tx.get(ref)).data();
    if (
      held &&
      (held.inspectorId !== inspector.id || held.sha256 !== claimed.sha256)
    ) {
      throw new Refusal('conflict', 'Another photo has this id.');
    }
    if (!held || held.expiresAt) {
      const expiresAt = Timestamp.fromMillis(now().getTime() + UNUSED_LIFETIME);
      tx.set(ref, {
        inspectorId: inspector.id,
        sha256: claimed.sha256,
        bytes,
        jobIds: [],
        expiresAt,
      });
    }
  });
}

/** An upload about to expire counts as missing, so that the phone renews it. */
export async function missingPhotos(
  {db, now}: Backend,
  inspector: Inspector,
  wanted: PhotoRef[],
): Promise<string[]> {
  const {docs} = await db.photos
    .where(
      FieldPath.documentId(),
      'in',
      wanted.map(({id}) => id),
    )
    .select('inspectorId', 'sha256', 'expiresAt')
    .get();
  const isHeld = (ref: PhotoRef) => {
    const held: Partial<StoredPhoto> | undefined = docs
      .find(doc => doc.id === ref.id)
      ?.data();
    return (
      held?.inspectorId === inspector.id &&
      held.sha256 === ref.sha256 &&
      (held.expiresAt?.toMillis() ?? Infinity) > now().getTime() + DAY
    );
  };
  return wanted.filter(ref => !isHeld(ref)).map(({id}) => id);
}

export async function readOwnPhoto(
  {db}: Backend,
  inspector: Inspector,
  id: string,
): Promise<StoredPhoto> {
  return ownedBy(inspector, (await db.photos.doc(id).get()).data());
}

/** The platform sees a photo only once a record uses it. */
export async function readSubmittedPhoto(
  {db}: Backend,
  id: string,
): Promise<StoredPhoto> {
  const photo = (await db.photos.doc(id).get()).data();
  return found(photo?.jobIds.length ? photo : undefined, 'photo');
}

export function removePhoto(
  {db}: Backend,
  inspector: Inspector,
  id: string,
): Promise<void> {
  const ref = db.photos.doc(id);
  return db.transact(async tx => {
    if (ownedBy(inspector, (await tx.get(ref)).data()).jobIds.length > 0) {
      throw new Refusal('conflict', 'A submitted record uses this photo.');
    }
    tx.delete(ref);
  });
}

export function photoResponse({bytes}: StoredPhoto): Response {
  return new Response(new Uint8Array(bytes), {
    headers: {
      'Content-Type': 'image/jpeg',
      'Cache-Control': 'no-store',
      'X-Content-Type-Options': 'nosniff',
    },
  });
}
