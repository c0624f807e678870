import {
  ENTRY_WAIT,
  HOUR,
  type LogbookEntry,
  type RecordState,
} from '../../../domain';
import {
  statusLooks,
  type IconName,
  type NoticeWords,
} from '../../shared/components';
import {momentWords} from '../../shared/utils/words.utils';

export interface Milestone {
  /** Null for one that is still ahead. */
  state: RecordState | null;
  label: string;
  at: string | null;
  detail: string;
}

const meanings: Record<RecordState, string> = {
  queued:
    'Sealed and saved on this phone. It is sent when there is signal and Lotseal is open.',
  failed: 'The server will not take this record. It is kept on this phone.',
  submitted:
    'The server has your record, and is checking it against the warehouse entry.',
  verified:
    'The quantities agree with the warehouse entry. The lot can go to market only once it is certified.',
  mismatch: 'The record did not pass the cross-check.',
  certified: 'The lot can go to market.',
  rejected: 'The certification platform turned the lot down.',
  cancelled: 'The certification platform cancelled the job.',
  superseded:
    'The job had moved on when this record arrived. It is kept, and does not count.',
};

const reasonOf = ({outcome}: LogbookEntry) =>
  outcome?.reason ? `Reason: ${outcome.reason}` : '';

function explanationOf(entry: LogbookEntry): string {
  if (entry.waitingUntil) {
    return `Warehouse entry not found yet. The server waits for it until ${momentWords(entry.waitingUntil)} (${ENTRY_WAIT / HOUR} hours), and then reports a mismatch.`;
  }
  if (entry.finalState === 'mismatch' && entry.verdict) {
    return `The cross-check found: ${entry.verdict.reasons.join('; ')}.`;
  }
  return `${meanings[entry.finalState]} ${reasonOf(entry)}`.trim();
}

/** Where a record stands, and what that means. */
export function standingOf(
  entry: LogbookEntry,
): NoticeWords & {icon: IconName} {
  const {label, ...look} = statusLooks[entry.finalState];
  return {...look, title: label, message: explanationOf(entry)};
}

/** The toast for a verdict or a decision. */
export function newsOf({finalState, lotRef}: LogbookEntry): NoticeWords | null {
  const {label, tone} = statusLooks[finalState];
  return finalState === 'submitted' || finalState === 'cancelled'
    ? null
    : {tone, title: `${label}: lot ${lotRef}`};
}

export function milestonesOf(entry: LogbookEntry): Milestone[] {
  const {finalState, verdict, outcome} = entry;
  const reached = (
    state: RecordState,
    at: string | null,
    detail = '',
  ): Milestone => ({
    state,
    label: statusLooks[state].label,
    at,
    detail,
  });
  const ahead = (label: string, detail: string): Milestone => ({
    state: null,
    label,
    at: null,
    detail,
  });
  const path = [
    ahead('Sending', 'Photos go first, then the record.'),
    ahead('Cross-check', 'Your figures against the warehouse entry.'),
    ahead('Certification', 'The platform decides if the lot goes to market.'),
  ];

  const passed = [reached('queued', entry.at)];
  if (finalState !== 'queued' && finalState !== 'failed') {
    passed.push(reached('submitted', entry.receivedAt));
  }
  if (verdict) {
    passed.push(
      reached(
        verdict.result === 'match' ? 'verified' : 'mismatch',
        verdict.decidedAt,
      ),
    );
  }
  if (passed.at(-1)?.state !== finalState) {
    return [...passed, reached(finalState, outcome?.at ?? null)];
  }
  return finalState === 'mismatch'
    ? passed
    : [...passed, ...path.slice(passed.length - 1)];
}
