import {
  DAY,
  limits,
  withoutPhoto,
  type Draft,
  type Photo,
  type Point,
} from '../../../domain';
import {ignore} from '../../shared/utils/async.utils';
import {notSaved, Problem} from '../../shared/utils/problem.utils';
import type {TrustedClock} from '../clock/clock.trusted';
import type {PhotoStore} from '../photo-store/photo-store.service';
import type {Services} from '../services.types';
import type {Cabinet} from '../storage/storage.cabinet';
import type {WorkStore} from '../work/work.store';
import {draftOf, photosOf} from '../work/work.types';

interface PhotoParts {
  services: Pick<Services, 'files' | 'crypto' | 'clock'>;
  inspectorId: string;
  cabinet: Cabinet;
  work: WorkStore;
  clock: TrustedClock;
  photoStore(): Promise<PhotoStore>;
}

export type PhotoFiles = ReturnType<typeof openPhotoFiles>;

const KEPT_FOR = 30 * DAY;

/** The inspector's photo files, from the camera until they are cleared. */
export function openPhotoFiles({
  services,
  inspectorId,
  cabinet,
  work,
  clock,
  photoStore,
}: PhotoParts) {
  const {files} = services;
  const folder = `photos/${inspectorId}`;
  const pathOf = (id: string) => `${folder}/${id}.jpg`;
  const pathsInUse = () =>
    new Set(
      [...work.items.get().values()]
        .flatMap(photosOf)
        .map(({id}) => pathOf(id)),
    );

  async function isIntact({id, sha256}: Photo): Promise<boolean> {
    return (
      (await files.exists(pathOf(id))) &&
      (await files.sha256(pathOf(id))) === sha256
    );
  }

  /** Deletes photos that were let go, once storage no longer refers to them either. */
  async function release(photos: Photo[]): Promise<void> {
    await cabinet.flush();
    const inUse = pathsInUse();
    for (const {id} of cabinet.saveState.get() === 'failed' ? [] : photos) {
      if (!inUse.has(pathOf(id))) {
        await files.remove(pathOf(id)).catch(ignore);
        photoStore()
          .then(store => store.remove(id))
          .catch(ignore);
      }
    }
  }

  return {
    pathOf,
    isIntact,
    release,

    /** The draft refers to a photo only after its file is in place and hashed. */
    async add(
      jobId: string,
      temporaryPath: string,
      {lat, lng}: Point,
    ): Promise<void> {
      const id = services.crypto.randomUuid();
      const takenAt = clock.now().toISOString();
      await files.adopt(temporaryPath, pathOf(id)).catch(notSaved);
      const photo = {
        id,
        sha256: await files.sha256(pathOf(id)),
        takenAt,
        lat,
        lng,
      };
      if (
        (draftOf(work.items.get().get(jobId))?.photos.length ?? Infinity) >=
        limits.photos
      ) {
        await files.remove(pathOf(id));
        throw new Problem(
          `An inspection holds at most ${limits.photos} photos.`,
        );
      }
      work.edit(jobId, draft => ({...draft, photos: [...draft.photos, photo]}));
    },

    remove(jobId: string, photo: Photo): Promise<void> {
      work.edit(jobId, draft => withoutPhoto(draft, photo.id));
      return release([photo]);
    },

    /** Leaves out the photos that neither the phone nor the server is known to hold. */
    async withoutLost(draft: Draft, uploaded: string[]): Promise<Draft> {
      let kept = draft;
      for (const photo of draft.photos) {
        if (!uploaded.includes(photo.id) && !(await isIntact(photo))) {
          kept = withoutPhoto(kept, photo.id);
        }
      }
      return kept;
    },

    /** An address to show, fetching the photo if the phone no longer has it. */
    async uriOf(photo: Photo): Promise<string> {
      const path = pathOf(photo.id);
      if (!(await files.exists(path))) {
        await files.write(path, await (await photoStore()).get(photo.id));
        if (!(await isIntact(photo))) {
          await files.remove(path);
          throw new Problem(
            'The photo that arrived is not the one that was sealed.',
          );
        }
      }
      return files.uriOf(path);
    },

    async clearOld(): Promise<void> {
      const all = await files.list(folder);
      const inUse = pathsInUse();
      for (const {path, writtenAt} of all) {
        if (!inUse.has(path) && services.clock.now() - writtenAt > KEPT_FOR) {
          await files.remove(path);
        }
      }
    },
  };
}
