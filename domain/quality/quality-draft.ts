import {emptySeries, textOf, type Series} from '../numbers/field-reader';
import type {Condition, OutturnSheet, QualityFindings} from '../schemas/record';

export interface DefectsDraft {
  sampleG: string;
  /** By factor key. */
  grams: Record<string, string>;
}

export interface CutTestDraft {
  /** Blank until the test is begun. */
  beansCut: string;
  /** The factor key of each defective bean in turn, so that a tap can be undone. */
  taps: string[];
  beansPer100g: string;
}

export type OutturnDraft = Record<keyof OutturnSheet, string>;

/** The Quality step, as typed. */
export interface QualityDraft {
  moisturePct: string;
  foreignMatterPct: string;
  damagedPct: string;
  aflatoxinPpb: string;
  aflatoxinMethod: string;
  grade: string;
  gradeReason: string;
  moistureReadings: Series;
  defects: DefectsDraft;
  cutTest: CutTestDraft;
  outturn: OutturnDraft;
  otherReadings: Record<string, string>;
  conditions: Condition[];
  samplingSeed: number;
}

export const blankWorksheets: Pick<
  QualityDraft,
  'defects' | 'cutTest' | 'outturn'
> = {
  defects: {sampleG: '', grams: {}},
  cutTest: {beansCut: '', taps: [], beansPer100g: ''},
  outturn: {
    sampleG: '',
    nutCount: '',
    goodKernelG: '',
    halfValueKernelG: '',
    defectiveG: '',
  },
};

export function blankQuality(samplingSeed: number): QualityDraft {
  return {
    moisturePct: '',
    foreignMatterPct: '',
    damagedPct: '',
    aflatoxinPpb: '',
    aflatoxinMethod: '',
    grade: '',
    gradeReason: '',
    moistureReadings: emptySeries,
    ...blankWorksheets,
    otherReadings: {},
    conditions: [],
    samplingSeed,
  };
}

function textsOf(
  values: Record<string, number | null>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, textOf(value)]),
  );
}

export function qualityDraftFrom(found: QualityFindings): QualityDraft {
  const {defects, cutTest, outturn} = found;
  return {
    moisturePct: textOf(found.moisturePct),
    foreignMatterPct: textOf(found.foreignMatterPct),
    damagedPct: textOf(found.damagedPct),
    aflatoxinPpb: textOf(found.aflatoxinPpb),
    aflatoxinMethod: found.aflatoxinMethod ?? '',
    grade: found.grade,
    gradeReason: found.gradeReason ?? '',
    moistureReadings: {figures: found.moistureReadings, typing: ''},
    defects: defects
      ? {sampleG: textOf(defects.sampleG), grams: textsOf(defects.grams)}
      : blankWorksheets.defects,
    cutTest: cutTest
      ? {
          beansCut: textOf(cutTest.beansCut),
          taps: Object.entries(cutTest.counts).flatMap(([key, count]) =>
            Array<string>(count).fill(key),
          ),
          beansPer100g: textOf(cutTest.beansPer100g),
        }
      : blankWorksheets.cutTest,
    outturn: {...blankWorksheets.outturn, ...textsOf(outturn ?? {})},
    otherReadings: textsOf(found.otherReadings),
    conditions: found.conditions,
    samplingSeed: found.samplingSeed,
  };
}
