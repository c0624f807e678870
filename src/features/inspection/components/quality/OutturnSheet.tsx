import {
  blankWorksheets,
  figure,
  measure,
  nutsPerKg,
  qualityRules,
} from '../../../../../domain';
import {Remark} from '../../../../shared/components';
import {useDraftPart, useForm} from '../../form/form.context';
import {bind} from '../../form/form.fields';
import {Calculated} from '../form/Calculated';
import {NumberInput} from '../form/DraftInput';
import {Worksheet} from '../form/Worksheet';
import {LimitBar} from './LimitBar';

const rows = [
  'sampleG',
  'nutCount',
  'goodKernelG',
  'halfValueKernelG',
  'defectiveG',
] as const;

export function OutturnSheet() {
  const form = useForm();
  const fields = rows.map(key => bind.outturn(key).field);
  return (
    <Worksheet
      title="Outturn test"
      icon="calculator-outline"
      fields="outturn."
      used={useDraftPart(({draft}) =>
        Object.values(draft.quality.outturn).some(Boolean),
      )}
      onClear={() =>
        form.editQuality(() => ({outturn: blankWorksheets.outturn}))
      }>
      <Remark text="Weigh about 1,000 g of nuts, count them, cut them and sort them." />
      {rows.map((key, index) => (
        <NumberInput
          key={key}
          rule={qualityRules[key]}
          binding={bind.outturn(key)}
          required={key !== 'nutCount' && key !== 'defectiveG'}
          next={fields[index + 1]}
        />
      ))}
      <Calculated
        label="Outturn, per 80 kg bag"
        words={({reading}) => {
          const {outturn} = reading.quality.readings;
          return typeof outturn === 'number' ? measure(outturn, 'lb') : null;
        }}
      />
      <LimitBar factorKey="outturn" />
      <Calculated
        label="Nuts per kg"
        words={({reading}) => {
          const sheet = reading.quality.sheets.outturn;
          return sheet?.nutCount
            ? figure(nutsPerKg(sheet.nutCount, sheet.sampleG))
            : null;
        }}
      />
      <Calculated
        label="Defective nuts"
        words={({reading}) => {
          const {fromWorksheet, value} = reading.quality.damagedPct;
          return fromWorksheet && value !== null ? measure(value, '%') : null;
        }}
      />
    </Worksheet>
  );
}
