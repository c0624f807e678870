import {
  bagWeightWarning,
  figure,
  NET_EDIT_PCT,
  quantityRules,
} from '../../../../../domain';
import {ActionButton, Panel, Remark} from '../../../../shared/components';
import {useDraftPart, useForm} from '../../form/form.context';
import {bind} from '../../form/form.fields';
import {Advice} from '../form/Calculated';
import {DraftInput, TotalInput} from '../form/DraftInput';
import {CheckWeighing} from './CheckWeighing';
import {StackTally} from './StackTally';

function NetWeight() {
  const form = useForm();
  const isEdited = useDraftPart(({draft}) => draft.quantity.netKg !== null);
  const isOpen = useDraftPart(
    ({reading, readOnly}) => !reading.quantity.netKg.fromWorksheet && !readOnly,
  );
  const product = useDraftPart(({reading: {quantity}}) =>
    quantity.netKg.value ? figure(quantity.netKg.value) : '',
  );
  return (
    <TotalInput
      rule={quantityRules.netKg}
      binding={bind.netKg}
      value={isEdited ? undefined : product}
      total={({reading}) => reading.quantity.netKg}
      source="the whole lot’s gross weight, less tare"
      selectTextOnFocus>
      {isOpen && !isEdited && (
        <Remark
          text={`Bags × average weight. You may adjust it by ${NET_EDIT_PCT}%.`}
        />
      )}
      {isOpen && isEdited && (
        <ActionButton
          label="Use bags × average"
          look="quiet"
          icon="arrow-undo"
          onPress={() => form.editQuantity(() => ({netKg: null}))}
        />
      )}
    </TotalInput>
  );
}

export function QuantityStep() {
  return (
    <>
      <Panel title="Quantity" icon="scale-outline">
        <TotalInput
          rule={quantityRules.bagsCounted}
          binding={bind.quantity('bagsCounted')}
          total={({reading}) => reading.quantity.bagsCounted}
          source="the stack tally"
          next="avgBagKg"
        />
        <StackTally />
        <TotalInput
          rule={quantityRules.avgBagKg}
          binding={bind.quantity('avgBagKg')}
          total={({reading}) => reading.quantity.avgBagKg}
          source="the check-weighing">
          <Advice
            words={({job, reading: {quantity}}) =>
              quantity.avgBagKg.value === null
                ? null
                : bagWeightWarning(job.commodity, quantity.avgBagKg.value)
            }
          />
        </TotalInput>
        <CheckWeighing />
        <NetWeight />
      </Panel>
      <Panel title="As seen on the bags" icon="pricetag-outline">
        <DraftInput
          label="Lot reference"
          binding={bind.quantity('lotRef')}
          required
          autoCapitalize="characters"
          autoCorrect={false}
          next="commodity"
        />
        <DraftInput
          label="Commodity"
          binding={bind.quantity('commodity')}
          required
          autoCapitalize="none"
        />
      </Panel>
    </>
  );
}
