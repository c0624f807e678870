import {limits} from '../limits';
import type {NumberRule, SeriesRule} from '../numbers/field-reader';

export const MAX_BAGS = 100_000;
const MAX_BAG_KG = 150;
/** The heaviest lot, with the 1% by which its net weight may be edited. */
export const MAX_LOT_KG = 15_150_000;

export const weighingModes = ['bags', 'loads'] as const;

/** Single bags as a check, or the whole lot in loads. */
export type WeighingMode = (typeof weighingModes)[number];

export const quantityRules = {
  bagsCounted: {
    label: 'Counted bags',
    unit: 'bags',
    min: 1,
    max: MAX_BAGS,
    whole: true,
  },
  avgBagKg: {label: 'Average bag weight', unit: 'kg', min: 1, max: MAX_BAG_KG},
  netKg: {label: 'Total net weight', unit: 'kg', min: 0, max: MAX_LOT_KG},
  bagsPerLayer: {label: 'Bags a layer', min: 0, max: MAX_BAGS, whole: true},
  layers: {label: 'Layers', min: 0, max: 100, whole: true},
  looseBags: {label: 'Loose bags', min: 0, max: MAX_BAGS, whole: true},
  tareKg: {label: 'Tare of one empty bag', unit: 'kg', min: 0, max: 10},
} satisfies Record<string, NumberRule>;

const gross = {unit: 'kg', min: 1, most: limits.weighings};

export const grossRules: Record<WeighingMode, SeriesRule> = {
  bags: {
    ...gross,
    label: 'Gross weight of a bag',
    max: MAX_BAG_KG + quantityRules.tareKg.max,
  },
  loads: {...gross, label: 'Gross weight of a load', max: MAX_LOT_KG},
};
