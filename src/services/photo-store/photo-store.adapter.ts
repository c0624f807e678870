import {fieldReplies} from '../../../domain';
import type {Files} from '../files/files.service';
import type {FieldClient} from '../server/field.client';
import type {PhotoStore} from './photo-store.service';

export function createUploadingPhotoStore(
  field: FieldClient,
  files: Files,
): PhotoStore {
  return {
    async put(localUri, onProgress) {
      const id = localUri.replace(/^.*\/|\.jpg$/g, '');
      const [jpeg, sha256] = await Promise.all([
        files.read(localUri),
        files.sha256(localUri),
      ]);
      const path = `/photos/${id}?sha256=${sha256}`;
      return (
        await field.call(
          {method: 'PUT', path, jpeg, onProgress},
          fieldReplies.photo,
        )
      ).id;
    },
    get: key => field.download(`/photos/${key}`),
    async remove(key) {
      await field.call(
        {method: 'DELETE', path: `/photos/${key}`},
        fieldReplies.done,
      );
    },
    async missing(wanted) {
      const json = {photos: wanted.map(({id, sha256}) => ({id, sha256}))};
      return (
        await field.call(
          {method: 'POST', path: '/photos/missing', json},
          fieldReplies.missing,
        )
      ).missing;
    },
  };
}
