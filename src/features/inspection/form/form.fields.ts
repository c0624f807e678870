// Where each input's text lives in the draft. `field` is the name that its faults carry.
import type {
  Draft,
  QualityDraft,
  QuantityDraft,
  Series,
  StackDraft,
} from '../../../../domain';
import type {FormStore} from './form.store';

export interface Binding<Value = string> {
  field: string;
  read(draft: Draft): Value;
  write(form: FormStore, value: Value): void;
}

type TextKey<Shape> = {
  [Key in keyof Shape]: Shape[Key] extends string ? Key : never;
}[keyof Shape] &
  string;

function inQuantity<Value>(
  field: string,
  read: (quantity: QuantityDraft) => Value,
  change: (quantity: QuantityDraft, value: Value) => Partial<QuantityDraft>,
): Binding<Value> {
  return {
    field,
    read: draft => read(draft.quantity),
    write: (form, value) => form.editQuantity(q => change(q, value)),
  };
}

function inQuality<Value>(
  field: string,
  read: (quality: QualityDraft) => Value,
  change: (quality: QualityDraft, value: Value) => Partial<QualityDraft>,
): Binding<Value> {
  return {
    field,
    read: draft => read(draft.quality),
    write: (form, value) => form.editQuality(q => change(q, value)),
  };
}

export const bind = {
  notes: {
    field: 'notes',
    read: draft => draft.notes,
    write: (form, notes) => form.edit(draft => ({...draft, notes})),
  } satisfies Binding,

  quantity: (key: TextKey<QuantityDraft>) =>
    inQuantity(
      key,
      q => q[key],
      (_, text) => ({[key]: text}),
    ),
  netKg: inQuantity(
    'netKg',
    q => q.netKg ?? '',
    (_, netKg) => ({netKg}),
  ),
  stack: (index: number, key: keyof StackDraft) =>
    inQuantity(
      `stacks.${index}.${key}`,
      q => q.stacks[index]?.[key] ?? '',
      (q, text) => ({
        stacks: q.stacks.map((stack, each) =>
          each === index ? {...stack, [key]: text} : stack,
        ),
      }),
    ),
  tare: inQuantity(
    'weighing.tareKg',
    q => q.weighing.tareKg,
    (q, tareKg) => ({weighing: {...q.weighing, tareKg}}),
  ),
  gross: inQuantity<Series>(
    'weighing.gross',
    q => q.weighing.gross,
    (q, gross) => ({weighing: {...q.weighing, gross}}),
  ),

  quality: (key: TextKey<QualityDraft>) =>
    inQuality(
      key,
      q => q[key],
      (_, text) => ({[key]: text}),
    ),
  moistureReadings: inQuality<Series>(
    'moistureReadings',
    q => q.moistureReadings,
    (_, moistureReadings) => ({moistureReadings}),
  ),
  otherReading: (key: string) =>
    inQuality(
      `otherReadings.${key}`,
      q => q.otherReadings[key] ?? '',
      (q, text) => ({otherReadings: {...q.otherReadings, [key]: text}}),
    ),
  defectSample: inQuality(
    'defects.sampleG',
    q => q.defects.sampleG,
    (q, sampleG) => ({defects: {...q.defects, sampleG}}),
  ),
  defect: (key: string) =>
    inQuality(
      `defects.${key}`,
      q => q.defects.grams[key] ?? '',
      (q, text) => ({
        defects: {...q.defects, grams: {...q.defects.grams, [key]: text}},
      }),
    ),
  cutTest: (key: TextKey<QualityDraft['cutTest']>) =>
    inQuality(
      `cutTest.${key}`,
      q => q.cutTest[key],
      (q, text) => ({cutTest: {...q.cutTest, [key]: text}}),
    ),
  outturn: (key: keyof QualityDraft['outturn']) =>
    inQuality(
      `outturn.${key}`,
      q => q.outturn[key],
      (q, text) => ({outturn: {...q.outturn, [key]: text}}),
    ),
};
