import {
  blankWeighing,
  countOf,
  figure,
  grossRules,
  isSeriesUsed,
  measure,
  OUTLIER_PCT,
  outliersIn,
  quantityRules,
  spreadOf,
  sumOf,
  weighingModes,
} from '../../../../../domain';
import {Choices} from '../../../../shared/components';
import {useDraftPart, useForm} from '../../form/form.context';
import {bind} from '../../form/form.fields';
import type {DraftView} from '../../form/form.store';
import {Advice, Calculated} from '../form/Calculated';
import {NumberInput} from '../form/DraftInput';
import {SeriesInput} from '../form/SeriesInput';
import {Worksheet} from '../form/Worksheet';

const modeNames = {bags: 'Single bags', loads: 'The whole lot'};

const weighed = ({draft}: DraftView) => draft.quantity.weighing.gross.figures;

function spreadWords(view: DraftView): string | null {
  const kg = weighed(view);
  return kg.length > 1
    ? `${measure(spreadOf(kg), 'kg')} over ${countOf(kg.length, 'bag')}`
    : null;
}

function outlierWords(view: DraftView): string | null {
  const kg = weighed(view);
  const outliers = outliersIn(kg).map(index => figure(kg[index] ?? 0));
  return outliers.length > 0
    ? `More than ${OUTLIER_PCT}% from the other bags: ${outliers.join('; ')} kg. Weigh again if in doubt.`
    : null;
}

export function CheckWeighing() {
  const form = useForm();
  const mode = useDraftPart(({draft}) => draft.quantity.weighing.mode);
  const used = useDraftPart(({draft}) =>
    isSeriesUsed(draft.quantity.weighing.gross),
  );
  const readOnly = useDraftPart(view => view.readOnly);
  return (
    <Worksheet
      title="Check-weigh"
      icon="speedometer-outline"
      fields="weighing."
      used={used}
      onClear={() => form.editQuantity(() => ({weighing: blankWeighing}))}>
      <Choices
        label="What goes on the scale"
        options={weighingModes}
        nameOf={each => modeNames[each]}
        chosen={mode}
        disabled={readOnly}
        onPress={chosen =>
          form.editQuantity(({weighing}) => ({
            weighing: {...weighing, mode: chosen},
          }))
        }
      />
      <NumberInput
        rule={quantityRules.tareKg}
        binding={bind.tare}
        required
        next={bind.gross.field}
      />
      <SeriesInput
        rule={grossRules[mode]}
        binding={bind.gross}
        outliersIn={mode === 'bags' ? outliersIn : undefined}
      />
      {mode === 'bags' ? (
        <>
          <Advice words={outlierWords} />
          <Calculated label="Spread" words={spreadWords} />
        </>
      ) : (
        <Calculated
          label="All loads, gross"
          words={view =>
            weighed(view).length > 0
              ? measure(sumOf(weighed(view)), 'kg')
              : null
          }
        />
      )}
      <Calculated
        label="Average, less tare"
        words={({reading: {quantity}}) =>
          quantity.avgBagKg.fromWorksheet && quantity.avgBagKg.value
            ? measure(quantity.avgBagKg.value, 'kg')
            : null
        }
      />
    </Worksheet>
  );
}
