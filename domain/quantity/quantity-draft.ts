import {times} from '../numbers/exact';
import {emptySeries, textOf, type Series} from '../numbers/field-reader';
import type {Job} from '../schemas/job';
import type {QuantityFindings, Stack} from '../schemas/record';
import type {WeighingMode} from './rules';

export type StackDraft = Record<keyof Stack, string>;

export interface WeighingDraft {
  mode: WeighingMode;
  tareKg: string;
  gross: Series;
}

/** The Quantity step, as typed. */
export interface QuantityDraft {
  lotRef: string;
  commodity: string;
  bagsCounted: string;
  avgBagKg: string;
  /** Null while the net weight is left to be worked out. */
  netKg: string | null;
  stacks: StackDraft[];
  weighing: WeighingDraft;
}

export const blankStack: StackDraft = {
  bagsPerLayer: '',
  layers: '',
  looseBags: '',
};

export const blankWeighing: WeighingDraft = {
  mode: 'bags',
  tareKg: '',
  gross: emptySeries,
};

/** No measurement is filled in: it must not lean on the warehouse's figures. */
export function blankQuantity(
  job: Pick<Job, 'lotRef' | 'commodity'>,
): QuantityDraft {
  return {
    lotRef: job.lotRef,
    commodity: job.commodity === 'other' ? '' : job.commodity,
    bagsCounted: '',
    avgBagKg: '',
    netKg: null,
    stacks: [],
    weighing: blankWeighing,
  };
}

/** A change to what the net weight is made of drops an edit of it. */
export function editQuantity(
  draft: QuantityDraft,
  change: Partial<QuantityDraft>,
): QuantityDraft {
  const recomputes = ['bagsCounted', 'avgBagKg', 'stacks', 'weighing'].some(
    key => key in change,
  );
  return {...draft, ...(recomputes && {netKg: null}), ...change};
}

export function quantityDraftFrom(found: QuantityFindings): QuantityDraft {
  const {weighing} = found;
  const isEdited = found.netKg !== times(found.bagsCounted, found.avgBagKg);
  return {
    lotRef: found.lotRef,
    commodity: found.commodity,
    bagsCounted: textOf(found.bagsCounted),
    avgBagKg: textOf(found.avgBagKg),
    netKg: isEdited ? textOf(found.netKg) : null,
    stacks: found.stacks.map(stack => ({
      bagsPerLayer: textOf(stack.bagsPerLayer),
      layers: textOf(stack.layers),
      looseBags: textOf(stack.looseBags),
    })),
    weighing: weighing
      ? {
          mode: weighing.mode,
          tareKg: textOf(weighing.tareKg),
          gross: {figures: weighing.grossKg, typing: ''},
        }
      : blankWeighing,
  };
}
