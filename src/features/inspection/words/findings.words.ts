import {
  bagsIn,
  bagsToSample,
  beanSize,
  countOf,
  figure,
  measure,
  nutsPerKg,
  qualityRules,
  quantityRules,
  readingsOf,
  typedFactors,
  type Findings,
  type NumberRule,
} from '../../../../domain';
import type {Fact, IconName} from '../../../shared/components';
import {
  commodityWords,
  distanceWords,
  momentWords,
} from '../../../shared/utils/words.utils';
import {conditionNames} from './grade.words';

export interface FactGroup {
  title: string;
  icon: IconName;
  facts: Fact[];
}

type Row = Fact | null;

const fact = (
  label: string,
  value: string | null | undefined | false,
  flagged?: boolean,
): Row => (value ? {label, value, flagged} : null);

const reading = (
  {label, unit}: NumberRule,
  value: number | null,
  flagged?: boolean,
): Row => fact(label, value !== null && measure(value, unit), flagged);

const listed = (values: number[]) => values.map(figure).join(' · ');

const group = (title: string, icon: IconName, rows: Row[]): FactGroup => ({
  title,
  icon,
  facts: rows.filter(row => row !== null),
});

function quantityRows({stacks, weighing, ...found}: Findings): Row[] {
  return [
    fact('Lot reference', found.lotRef),
    fact('Commodity', commodityWords(found.commodity)),
    fact(quantityRules.bagsCounted.label, figure(found.bagsCounted)),
    reading(quantityRules.avgBagKg, found.avgBagKg),
    reading(quantityRules.netKg, found.netKg),
    ...stacks.map((stack, index) =>
      fact(
        `Stack ${index + 1}`,
        `${stack.bagsPerLayer} × ${stack.layers} + ${stack.looseBags} = ${figure(bagsIn(stack))}`,
      ),
    ),
    weighing &&
      fact(
        weighing.mode === 'bags'
          ? 'Bags weighed, gross kg'
          : 'Whole lot weighed, gross kg',
        listed(weighing.grossKg),
      ),
    weighing && reading(quantityRules.tareKg, weighing.tareKg),
  ];
}

function qualityRows(found: Findings): Row[] {
  const photoIds = found.photos.map(photo => photo.id);
  return [
    reading(qualityRules.moisturePct, found.moisturePct),
    reading(qualityRules.foreignMatterPct, found.foreignMatterPct),
    reading(qualityRules.damagedPct, found.damagedPct),
    reading(
      qualityRules.aflatoxinPpb,
      found.aflatoxinPpb,
      found.aflatoxinOverLimit,
    ),
    fact('Test method', found.aflatoxinMethod),
    fact('Grade', found.grade),
    fact('Graded above the suggestion because', found.gradeReason, true),
    ...found.conditions.map(({kind, photoId}) =>
      fact(
        conditionNames[kind],
        photoId ? `Found, see photo ${photoIds.indexOf(photoId) + 1}` : 'Found',
        true,
      ),
    ),
    fact('Standard', found.standardTable?.name ?? found.standard),
  ];
}

function worksheetRows(found: Findings): Row[] {
  const {standardTable: table, defects, cutTest, outturn, bagsCounted} = found;
  const readings = readingsOf(found);
  const parts = (table?.factors ?? []).map(({key, label}) => {
    const [grams, beans] = [defects?.grams[key], cutTest?.counts[key]];
    const amount =
      grams === undefined
        ? beans !== undefined && countOf(beans, 'bean')
        : measure(grams, 'g');
    return fact(
      label,
      amount && `${amount} = ${measure(readings[key] ?? 0, '%')}`,
    );
  });
  return [
    fact(
      'Sampling plan',
      table?.sampling &&
        `${figure(bagsToSample(table, bagsCounted))} of ${countOf(bagsCounted, 'bag')}`,
    ),
    fact('Moisture readings, %', listed(found.moistureReadings)),
    reading(qualityRules.sampleG, (defects ?? outturn)?.sampleG ?? null),
    cutTest && reading(qualityRules.beansCut, cutTest.beansCut),
    ...parts,
    fact(
      qualityRules.beansPer100g.label,
      !!cutTest?.beansPer100g &&
        `${cutTest.beansPer100g} (${beanSize(cutTest.beansPer100g)})`,
    ),
    ...(
      ['nutCount', 'goodKernelG', 'halfValueKernelG', 'defectiveG'] as const
    ).map(key => outturn && reading(qualityRules[key], outturn[key])),
    fact(
      'Nuts per kg',
      !!outturn?.nutCount &&
        figure(nutsPerKg(outturn.nutCount, outturn.sampleG)),
    ),
    fact('Outturn', outturn && measure(readings.outturn ?? 0, 'lb')),
    ...(table ? typedFactors(table) : []).map(({key, label, unit}) =>
      fact(
        label,
        key in found.otherReadings &&
          measure(found.otherReadings[key] ?? 0, unit),
      ),
    ),
  ];
}

/** What the inspector found, as the rows that Review and the sealed record both show. */
export function factsOf(found: Findings): FactGroup[] {
  return [
    group('Quantity', 'scale-outline', quantityRows(found)),
    group('Quality', 'analytics-outline', qualityRows(found)),
    group('Sampling and tests', 'calculator-outline', worksheetRows(found)),
  ].filter(({facts}) => facts.length > 0);
}

export function startFactsOf(found: Findings): FactGroup {
  return group('Start', 'location-outline', [
    fact('Started', momentWords(found.startedAt)),
    fact(
      'From the warehouse',
      distanceWords(found.distanceM),
      found.distanceReason !== null,
    ),
    fact('Reason', found.distanceReason),
    fact('GPS accuracy', distanceWords(found.gpsAccuracyM)),
    fact(
      'Position',
      found.mocked && 'Mocked, or from an external receiver',
      true,
    ),
  ]);
}

/** Each row that differs between a record and its revision. */
export function changesBetween(before: Findings, after: Findings): Fact[] {
  const rowsOf = (found: Findings) =>
    new Map(
      factsOf(found).flatMap(({title, facts}) =>
        facts.map(row => [`${title} ${row.label}`, row] as const),
      ),
    );
  const [was, is] = [rowsOf(before), rowsOf(after)];
  const figures = [...new Map([...was, ...is])].map(([key, {label}]) => {
    const [old = 'none', current = 'none'] = [
      was.get(key)?.value,
      is.get(key)?.value,
    ];
    return fact(label, old !== current && `${current} (was ${old})`);
  });
  const idsOf = (found: Findings) => found.photos.map(photo => photo.id).join();
  return [
    ...figures,
    fact('Notes', before.notes !== after.notes && 'Edited'),
    fact(
      'Photos',
      idsOf(before) !== idsOf(after) && `Changed, now ${after.photos.length}`,
    ),
  ].filter(row => row !== null);
}
