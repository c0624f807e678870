import {
  crossCheck,
  ENTRY_WAIT,
  HOUR,
  type Findings,
  type WarehouseEntry,
} from '../../../../domain';
import type {NoticeWords} from '../../../shared/components';
import {compareWithEntry} from '../../../shared/utils/comparison.utils';

/** What the server's cross-check will say, while the inspector can still do something about it. */
export function verdictOn(
  found: Findings,
  entry: WarehouseEntry | undefined,
): NoticeWords {
  if (!entry) {
    return {
      tone: 'waiting',
      title: 'Warehouse entry not found yet.',
      message: `You can submit. The server waits up to ${ENTRY_WAIT / HOUR} hours for the entry.`,
    };
  }
  if (crossCheck(found, entry).result === 'match') {
    return {tone: 'success', title: 'Agrees with the warehouse entry.'};
  }

  const mismatch = (title: string, action: string): NoticeWords => ({
    tone: 'failure',
    title,
    message: `${action} before you leave, or submit as found.`,
  });
  const {bags, netKg, lotRef} = compareWithEntry(found, entry);
  const gap = [bags, netKg].find(row => row.flagged)?.difference;
  if (entry.netKg === 0) {
    return mismatch(
      'The warehouse entry is zero, as if the lot had left.',
      'Ask the storekeeper',
    );
  }
  if (gap) {
    return mismatch(
      `${gap.replace('short', 'short of')} the warehouse entry.`,
      bags.flagged ? 'Recount' : 'Weigh again',
    );
  }
  return mismatch(
    `The ${lotRef.flagged ? 'lot reference' : 'commodity'} is not the one in the warehouse entry.`,
    'Check the bags',
  );
}
