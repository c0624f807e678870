import {
  blankWorksheets,
  gramsRule,
  measure,
  qualityRules,
  smallSampleWarning,
  type Factor,
} from '../../../../../domain';
import {AppText, Remark} from '../../../../shared/components';
import {useDraftPart, useForm} from '../../form/form.context';
import {bind} from '../../form/form.fields';
import {Advice} from '../form/Calculated';
import {NumberInput} from '../form/DraftInput';
import {Worksheet} from '../form/Worksheet';
import {LimitBar} from './LimitBar';

function Share({factorKey}: {factorKey: string}) {
  const percent = useDraftPart(({reading: {quality}}) =>
    quality.sheets.defects?.grams[factorKey] === undefined
      ? null
      : quality.readings[factorKey],
  );
  return (
    <AppText kind="figure" fill>
      {typeof percent === 'number' && `= ${measure(percent, '%')}`}
    </AppText>
  );
}

export function DefectSheet({factors}: {factors: Factor[]}) {
  const form = useForm();
  const used = useDraftPart(({draft: {quality}}) =>
    [quality.defects.sampleG, ...Object.values(quality.defects.grams)].some(
      Boolean,
    ),
  );
  const fields = factors.map(({key}) => bind.defect(key).field);
  return (
    <Worksheet
      title="Weigh out the defects"
      icon="calculator-outline"
      fields="defects."
      used={used}
      onClear={() =>
        form.editQuality(() => ({defects: blankWorksheets.defects}))
      }>
      <Remark text="Weigh a working sample, pick out each kind of defect, and weigh it. Enter 0 where there is none." />
      <NumberInput
        rule={qualityRules.sampleG}
        binding={bind.defectSample}
        required
        next={fields[0]}>
        <Advice
          words={({reading: {quality}}) =>
            quality.sheets.defects &&
            smallSampleWarning(quality.sheets.defects.sampleG)
          }
        />
      </NumberInput>
      {factors.map((factor, index) => {
        const outer = factors.find(({key}) => key === factor.within);
        return (
          <NumberInput
            key={factor.key}
            rule={gramsRule(factor)}
            binding={bind.defect(factor.key)}
            aria-label={`${factor.label}, grams`}
            next={fields[index + 1]}
            beside={<Share factorKey={factor.key} />}>
            {outer && (
              <Remark
                text={`Counted within ${outer.label.toLowerCase()} too.`}
              />
            )}
            <LimitBar factorKey={factor.key} />
          </NumberInput>
        );
      })}
    </Worksheet>
  );
}
