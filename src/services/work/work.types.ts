import type {Draft, InspectionRecord, Photo} from '../../../domain';

interface Uploads {
  /** The ids of the photos that the server has confirmed. */
  uploaded: string[];
}

export interface DraftItem extends Uploads {
  syncState: 'draft';
  draft: Draft;
}

export interface SealedItem extends Uploads {
  syncState: 'queued' | 'sent' | 'failed';
  record: InspectionRecord;
  /** The outbox's order, which no change of date can disturb. */
  sequence: number;
  failure: string | null;
}

/** A job's inspection on this phone. It keeps one storage key from draft to sent. */
export type WorkItem = DraftItem | SealedItem;

export type WorkItems = ReadonlyMap<string, WorkItem>;

export function photosOf(item: WorkItem): Photo[] {
  return item.syncState === 'draft' ? item.draft.photos : item.record.photos;
}

export function draftOf(item: WorkItem | undefined): Draft | undefined {
  return item?.syncState === 'draft' ? item.draft : undefined;
}

/** Sealed records in the order of submission. */
export function sealedIn(items: WorkItems): SealedItem[] {
  return [...items.values()]
    .filter(item => item.syncState !== 'draft')
    .sort((a, b) => a.sequence - b.sequence);
}

export const isUnsent = (item: SealedItem): boolean =>
  item.syncState !== 'sent';

export function findSealed(
  items: WorkItems,
  inspectionId: string,
): SealedItem | undefined {
  return sealedIn(items).find(item => item.record.id === inspectionId);
}
