import {times} from '../numbers/exact';
import {
  FieldReader,
  isBlank,
  isSeriesUsed,
  type Fault,
} from '../numbers/field-reader';
import {measure} from '../numbers/figures';
import type {QuantityFindings, Stack, Weighing} from '../schemas/record';
import type {QuantityDraft, StackDraft, WeighingDraft} from './quantity-draft';
import {grossRules, quantityRules} from './rules';
import {
  bagsIn,
  isNetWeightAllowed,
  isWholeLot,
  NET_EDIT_PCT,
  weighedAverageKg,
  weighedNetKg,
} from './weights';

/** One of the main fields, which a worksheet may have taken over. */
export interface Total {
  value: number | null;
  fromWorksheet: boolean;
}

export interface QuantityReading {
  /** Null until nothing is faulty. */
  findings: QuantityFindings | null;
  faults: Fault[];
  bagsCounted: Total;
  avgBagKg: Total;
  netKg: Total;
  /** Each stack's bags, or null while its row is blank or faulty. */
  stackBags: (number | null)[];
}

const isStackBlank = (stack: StackDraft) =>
  Object.values(stack).every(text => isBlank(text));

function readStack(
  reader: FieldReader,
  stack: StackDraft,
  index: number,
): Stack | null {
  if (isStackBlank(stack)) {
    return null;
  }
  const read = (key: keyof Stack, text: string) =>
    reader.number(`stacks.${index}.${key}`, text, {
      ...quantityRules[key],
      label: `${quantityRules[key].label}, stack ${index + 1}`,
    });
  const bagsPerLayer = read('bagsPerLayer', stack.bagsPerLayer);
  const layers = read('layers', stack.layers);
  const looseBags = isBlank(stack.looseBags)
    ? 0
    : read('looseBags', stack.looseBags);
  return bagsPerLayer === null || layers === null || looseBags === null
    ? null
    : {bagsPerLayer, layers, looseBags};
}

function readWeighing(
  reader: FieldReader,
  {mode, ...draft}: WeighingDraft,
): Weighing | null {
  const rule = grossRules[mode];
  const tareKg = reader.number(
    'weighing.tareKg',
    draft.tareKg,
    quantityRules.tareKg,
  );
  const grossKg = reader.series('weighing.gross', draft.gross, rule);
  return tareKg === null || grossKg.length === 0
    ? null
    : {mode, tareKg, grossKg};
}

/** `worked` is the worksheet's figure: null if it is faulty, false if unused. */
function readTotal(
  reader: FieldReader,
  draft: QuantityDraft,
  key: 'bagsCounted' | 'avgBagKg',
  worked: number | null | false,
): Total {
  const text = worked === false ? draft[key] : String(worked);
  return {
    value:
      worked === null ? null : reader.number(key, text, quantityRules[key]),
    fromWorksheet: worked !== false,
  };
}

function readNet(
  reader: FieldReader,
  edit: string | null,
  bagsCounted: number | null,
  avgBagKg: number | null,
): number | null {
  if (bagsCounted === null || avgBagKg === null) {
    return null;
  }
  const product = times(bagsCounted, avgBagKg);
  const netKg =
    edit === null ? product : reader.number('netKg', edit, quantityRules.netKg);
  return netKg === null || isNetWeightAllowed({bagsCounted, avgBagKg, netKg})
    ? netKg
    : reader.refuse(
        'netKg',
        quantityRules.netKg.label,
        `Must be within ${NET_EDIT_PCT}% of ${measure(product, 'kg')} (bags × average weight).`,
      );
}

export function readQuantity(draft: QuantityDraft): QuantityReading {
  const reader = new FieldReader();

  const rows = draft.stacks.map((stack, index) =>
    readStack(reader, stack, index),
  );
  const stacks = rows.filter(stack => stack !== null);
  const tallied =
    reader.faults.length > 0
      ? null
      : stacks.reduce((bags, stack) => bags + bagsIn(stack), 0);
  const isTallied = !draft.stacks.every(isStackBlank);
  const bagsCounted = readTotal(
    reader,
    draft,
    'bagsCounted',
    isTallied && tallied,
  );
  const bags = bagsCounted.value;

  const isWeighed = isSeriesUsed(draft.weighing.gross);
  const weighing = isWeighed ? readWeighing(reader, draft.weighing) : null;
  const avgBagKg = readTotal(
    reader,
    draft,
    'avgBagKg',
    isWeighed && weighing && weighedAverageKg(weighing, bags),
  );

  const netKg: Total =
    weighing && isWholeLot(weighing, bags)
      ? {value: bags && weighedNetKg(weighing, bags), fromWorksheet: true}
      : {
          value: readNet(reader, draft.netKg, bags, avgBagKg.value),
          fromWorksheet: false,
        };

  const lotRef = reader.text('lotRef', draft.lotRef, 'Lot reference');
  const commodity = reader.text('commodity', draft.commodity, 'Commodity');

  const {faults} = reader;
  const findings =
    faults.length === 0 &&
    lotRef &&
    commodity &&
    bags &&
    avgBagKg.value &&
    netKg.value
      ? {
          lotRef,
          commodity,
          bagsCounted: bags,
          avgBagKg: avgBagKg.value,
          netKg: netKg.value,
          stacks,
          weighing,
        }
      : null;
  const stackBags = rows.map(stack => stack && bagsIn(stack));
  return {findings, faults, bagsCounted, avgBagKg, netKg, stackBags};
}
