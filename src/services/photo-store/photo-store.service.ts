import type {PhotoRef} from '../../../domain';

/** Where photos are kept off the phone. A photo's remote key is its id, which names its file. */
export interface PhotoStore {
  put(
    localUri: string,
    onProgress?: (fraction: number) => void,
  ): Promise<string>;
  get(key: string): Promise<Uint8Array>;
  /** Refused for a photo that a submitted record uses. */
  remove(key: string): Promise<void>;
  /** The ids of those that the store lacks, or holds with other bytes. */
  missing(photos: PhotoRef[]): Promise<string[]>;
}
