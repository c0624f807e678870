// Named exports only: bundlers then load a module when it is first used, which
// keeps the schemas off the phone's launch path.
export type {Commodity} from './commodity';
export {
  crossCheck,
  disagreements,
  ENTRY_WAIT,
  NO_ENTRY_REASON,
  TOLERANCE_PCT,
  type CountedLot,
  type LoggedLot,
} from './cross-check';
export {builtInStandards} from './grading/built-in-standards';
export {checkLimit, explainGrade} from './grading/explain-grade';
export {
  findFactor,
  limitOf,
  sortedFactors,
  typedFactors,
  type Readings,
} from './grading/factors';
export {bagsToSample, drawBags} from './grading/sampling';
export {
  gradesOf,
  rankOf,
  SUBSTANDARD,
  suggestGrade,
} from './grading/suggest-grade';
export {dueGroup, type DueGroup} from './jobs/due';
export {
  awaitsRecord,
  isJobOpen,
  jobStates,
  revisionsLeft,
  type JobState,
} from './jobs/job-state';
export {isLicenceValid, licenceStanding, type LicenceStanding} from './licence';
export {limits} from './limits';
export {spreadOf, sumOf} from './numbers/exact';
export {
  emptySeries,
  FieldReader,
  isBlank,
  isSeriesUsed,
  readNext,
  type NumberRule,
  type Series,
  type SeriesRule,
} from './numbers/field-reader';
export {countOf, figure, measure} from './numbers/figures';
export {parseReading} from './numbers/parse-reading';
export {
  checkStart,
  FIX_FRESH_FOR,
  isFixFresh,
  metresBetween,
  START_ACCURACY_M,
  START_RADIUS_M,
  warehouseOf,
  type Fix,
  type Point,
  type StartCheck,
} from './place';
export {
  slipWarning,
  smallSampleWarning,
  spreadWarning,
  wetLotNote,
} from './quality/advice';
export {
  aflatoxinLimitOf,
  assessFindings,
  needsAflatoxin,
  readingsOf,
  type Assessment,
  type GradingTerms,
} from './quality/assessment';
export {
  blankWorksheets,
  type CutTestDraft,
  type QualityDraft,
} from './quality/quality-draft';
export {tapsOn} from './quality/read-worksheets';
export {
  conditionKinds,
  factorRule,
  gramsRule,
  moistureSeriesRule,
  qualityRules,
  type ConditionKind,
} from './quality/rules';
export {
  beanSize,
  cashewOutturn,
  CUT_TEST_BEANS,
  nutsPerKg,
} from './quality/worksheet-results';
export {
  blankStack,
  blankWeighing,
  editQuantity,
  type QuantityDraft,
  type StackDraft,
} from './quantity/quantity-draft';
export type {Total} from './quantity/read-quantity';
export {grossRules, quantityRules, weighingModes} from './quantity/rules';
export {
  bagsIn,
  bagWeightWarning,
  isNetWeightAllowed,
  NET_EDIT_PCT,
  OUTLIER_PCT,
  outliersIn,
} from './quantity/weights';
export {auditRecord} from './record/audit';
export {
  blankDraft,
  draftFrom,
  draftSteps,
  readDraft,
  withoutPhoto,
  type Draft,
  type DraftReading,
  type DraftStep,
} from './record/draft';
export {logbookEntryFor} from './record/logbook-entry';
export {hashRecord, isSameJson, sealRecord} from './record/seal';
export {
  fieldReplies,
  fieldRequests,
  refusalSchema,
  type Ceremony,
  type Passkey,
  type PhotoRef,
} from './schemas/field-api';
export {id, text, word} from './schemas/fields';
export {
  inspectorInputSchema,
  inspectorSchema,
  type Inspector,
  type InspectorInput,
} from './schemas/inspector';
export {
  decisionSchema,
  jobInputSchema,
  jobSchema,
  type Decision,
  type Job,
  type JobInput,
} from './schemas/job';
export type {LogbookEntry, RecordState} from './schemas/logbook';
export {
  recordSchema,
  recordSummarySchema,
  type Condition,
  type Findings,
  type InspectionRecord,
  type Photo,
  type RecordSummary,
  type Start,
} from './schemas/record';
export type {Factor, Standard} from './schemas/standard';
export {
  verificationSchema,
  type Audit,
  type Verification,
} from './schemas/verification';
export {
  entryInputSchema,
  entrySchema,
  type EntryInput,
  type WarehouseEntry,
} from './schemas/warehouse-entry';
export {digitsOf, signInCode} from './sign-in';
export {normalizeKey, searchable, searchFor} from './text';
export {daysBetween, LAGOS, lagosDay, wallClock} from './time/calendar';
export {DAY, HOUR, MINUTE, SECOND} from './time/durations';
export {MONTH_NAMES} from './time/normalize-date';
export {
  isClockPlainlyWrong,
  reviseSighting,
  trustedTime,
  type ClockSighting,
} from './time/trusted-time';
