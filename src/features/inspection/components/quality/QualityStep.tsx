import {
  emptySeries,
  factorRule,
  isSeriesUsed,
  moistureSeriesRule,
  qualityRules,
  slipWarning,
  sortedFactors,
  spreadWarning,
  typedFactors,
  wetLotNote,
  type Factor,
  type Standard,
} from '../../../../../domain';
import {Panel} from '../../../../shared/components';
import {useDraftPart, useForm} from '../../form/form.context';
import {bind} from '../../form/form.fields';
import {Advice} from '../form/Calculated';
import {NumberInput, TotalInput} from '../form/DraftInput';
import {SeriesInput} from '../form/SeriesInput';
import {Worksheet} from '../form/Worksheet';
import {AflatoxinPanel} from './AflatoxinPanel';
import {ConditionPanel} from './ConditionPanel';
import {CutTestSheet} from './CutTestSheet';
import {DefectSheet} from './DefectSheet';
import {GradePanel} from './GradePanel';
import {LimitBar} from './LimitBar';
import {OutturnSheet} from './OutturnSheet';
import {SamplingPlan} from './SamplingPlan';

interface PercentageProps {
  factorKey: 'moisture' | 'foreignMatter' | 'damaged';
  source: string;
  next: string;
}

function Percentage({factorKey, ...input}: PercentageProps) {
  const field = `${factorKey}Pct` as const;
  const isJudgedByParts = useDraftPart(
    ({reading}) =>
      factorKey !== 'moisture' && reading.quality[field].fromWorksheet,
  );
  return (
    <TotalInput
      rule={qualityRules[field]}
      binding={bind.quality(field)}
      total={({reading}) => reading.quality[field]}
      {...input}>
      {!isJudgedByParts && <LimitBar factorKey={factorKey} />}
      <Advice
        words={({job, reading}) => {
          const {value} = reading.quality[field];
          return value === null
            ? null
            : slipWarning(factorKey, value, job.commodity);
        }}
      />
    </TotalInput>
  );
}

function MoistureSheet() {
  const form = useForm();
  return (
    <Worksheet
      title="Average several readings"
      icon="water-outline"
      fields={bind.moistureReadings.field}
      used={useDraftPart(({draft}) =>
        isSeriesUsed(draft.quality.moistureReadings),
      )}
      onClear={() => bind.moistureReadings.write(form, emptySeries)}>
      <SeriesInput rule={moistureSeriesRule} binding={bind.moistureReadings} />
      <Advice
        words={({draft}) =>
          spreadWarning(draft.quality.moistureReadings.figures)
        }
      />
    </Worksheet>
  );
}

function TableSheet({table}: {table: Standard}) {
  const factors = sortedFactors(table);
  if (table.worksheet === 'outturn') {
    return <OutturnSheet />;
  }
  if (factors.length === 0) {
    return null;
  }
  return table.worksheet === 'cutTest' ? (
    <CutTestSheet factors={factors} />
  ) : (
    <DefectSheet factors={factors} />
  );
}

function OtherReadings({factors}: {factors: Factor[]}) {
  const used = useDraftPart(({draft}) =>
    Object.values(draft.quality.otherReadings).some(Boolean),
  );
  const bindings = factors.map(factor => bind.otherReading(factor.key));
  return (
    factors.length > 0 && (
      <Worksheet
        title="More readings"
        icon="flask-outline"
        fields="otherReadings."
        used={used}>
        {factors.map((factor, index) => (
          <NumberInput
            key={factor.key}
            rule={factorRule(factor)}
            binding={bind.otherReading(factor.key)}
            next={bindings[index + 1]?.field}>
            <LimitBar factorKey={factor.key} />
          </NumberInput>
        ))}
      </Worksheet>
    )
  );
}

export function QualityStep() {
  const table = useDraftPart(({job}) => job.standardTable);
  return (
    <>
      {table?.sampling && <SamplingPlan table={table} />}
      <Panel title="Readings" icon="analytics-outline">
        <Percentage
          factorKey="moisture"
          source="the mean of your readings"
          next="foreignMatterPct"
        />
        <Advice
          tone="info"
          words={({reading: {quality, quantity}}) =>
            wetLotNote(
              table,
              quality.moisturePct.value ?? 0,
              quantity.netKg.value,
            )
          }
        />
        <MoistureSheet />
        <Percentage
          factorKey="foreignMatter"
          source="the worksheet"
          next="damagedPct"
        />
        <Percentage
          factorKey="damaged"
          source="the worksheet"
          next="aflatoxinPpb"
        />
        {table && <TableSheet table={table} />}
        {table && <OtherReadings factors={typedFactors(table)} />}
      </Panel>
      <AflatoxinPanel />
      <GradePanel />
      <ConditionPanel />
    </>
  );
}
