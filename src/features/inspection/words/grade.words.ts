import {
  explainGrade,
  measure,
  type Assessment,
  type ConditionKind,
  type GradingTerms,
  type Readings,
} from '../../../../domain';
import type {NoticeWords} from '../../../shared/components';

const FAILS_STANDARD =
  'This lot does not meet the standard, whatever its grade.';

export const conditionNames: Record<ConditionKind, string> = {
  liveInsects: 'Live insects',
  mould: 'Mould',
  offOdour: 'Off odour',
  damagedBags: 'Wet or torn bags',
  rodentSigns: 'Rodent signs',
};

export const liveInsectsAlarm: NoticeWords = {
  tone: 'alarm',
  title: 'Live insects found',
  message: FAILS_STANDARD,
};

export function aflatoxinAlarm(ppb: number, limitPpb: number): NoticeWords {
  return {
    tone: 'alarm',
    title: `Aflatoxin ${measure(ppb, 'ppb')} is over the limit of ${measure(limitPpb, 'ppb')}`,
    message: FAILS_STANDARD,
  };
}

/** The suggested grade, its cause, and whether it is what was asked for. Null with nothing to go on. */
export function suggestionNotice(
  terms: GradingTerms,
  readings: Readings,
  assessment: Assessment,
): NoticeWords | null {
  const {suggestion, requestedGrade} = assessment;
  const hasReading = Object.values(readings).some(
    value => typeof value === 'number',
  );
  if (!terms.standardTable || !suggestion || !hasReading) {
    return null;
  }
  const {headline, causes, unmeasured} = explainGrade(
    terms.standardTable,
    readings,
    suggestion,
  );
  const request = {
    met: {
      tone: 'success',
      words: `Requested grade met (${terms.requestedGrade}).`,
    },
    missed: {
      tone: 'waiting',
      words: `Does not meet the requested ${terms.requestedGrade}.`,
    },
    unproven: {tone: 'info', words: ''},
  } as const;
  const lines = [
    ...causes,
    request[requestedGrade].words,
    unmeasured.length > 0 &&
      `Not measured: ${unmeasured.join('; ').toLowerCase()}.`,
  ];
  return {
    tone: request[requestedGrade].tone,
    title: `Suggested: ${headline}`,
    message: lines.filter(Boolean).join('\n'),
  };
}
