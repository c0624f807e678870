import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  blankStack,
  countOf,
  limits,
  quantityRules,
} from '../../../../../domain';
import {
  ActionButton,
  AppText,
  Fill,
  IconButton,
  Line,
  LinkRow,
  LossPrompt,
  Remark,
} from '../../../../shared/components';
import {withoutIndex} from '../../../../shared/utils/list.utils';
import {palette, space} from '../../../../theme';
import {useDraftPart, useForm} from '../../form/form.context';
import {bind} from '../../form/form.fields';
import {Calculated} from '../form/Calculated';
import {NumberInput} from '../form/DraftInput';
import {Worksheet} from '../form/Worksheet';

const columns = ['bagsPerLayer', 'layers', 'looseBags'] as const;

interface StackRowProps {
  index: number;
  editing: boolean;
  onEdit(index: number): void;
}

const StackRow = memo(function Row({index, editing, onEdit}: StackRowProps) {
  const form = useForm();
  const stack =
    useDraftPart(({draft}) => draft.quantity.stacks[index]) ?? blankStack;
  const bags =
    useDraftPart(({reading}) => reading.quantity.stackBags[index]) ?? null;
  const readOnly = useDraftPart(view => view.readOnly);
  const [removing, setRemoving] = useState(false);
  const name = `Stack ${index + 1}`;
  const total = bags !== null && (
    <AppText kind="strong">{countOf(bags, 'bag')}</AppText>
  );

  function remove() {
    setRemoving(false);
    form.editQuantity(({stacks}) => ({stacks: withoutIndex(stacks, index)}));
  }

  // A stack that does not add up yet stays open, so that its fault is in view.
  if (!editing && bags !== null) {
    const sum = `${stack.bagsPerLayer} × ${stack.layers}${stack.looseBags ? ` + ${stack.looseBags}` : ''}`;
    return (
      <LinkRow
        title={name}
        detail={sum}
        badge={total}
        onPress={() => onEdit(index)}
      />
    );
  }
  return (
    <View role="group" aria-label={name} style={styles.stack}>
      <Line style={styles.head}>
        <AppText kind="strong" fill>
          {name}
        </AppText>
        {total}
        {!readOnly && (
          <IconButton
            label={`Remove stack ${index + 1}`}
            icon="trash-outline"
            onPress={() => (bags ? setRemoving(true) : remove())}
          />
        )}
      </Line>
      <Line top wrap>
        {columns.map((key, column) => (
          <Fill key={key} style={styles.column}>
            <NumberInput
              rule={quantityRules[key]}
              binding={bind.stack(index, key)}
              next={
                columns[column + 1] && `stacks.${index}.${columns[column + 1]}`
              }
              onChange={() => onEdit(index)}
            />
          </Fill>
        ))}
      </Line>
      {removing && (
        <LossPrompt
          title={`Remove stack ${index + 1}?`}
          message={`The count goes down by ${countOf(bags ?? 0, 'bag')}.`}
          confirmLabel="Remove"
          onConfirm={remove}
          onCancel={() => setRemoving(false)}
        />
      )}
    </View>
  );
});

export function StackTally() {
  const form = useForm();
  const count = useDraftPart(({draft}) => draft.quantity.stacks.length);
  const readOnly = useDraftPart(view => view.readOnly);
  const [editing, setEditing] = useState(-1);

  function add() {
    form.editQuantity(({stacks}) => ({stacks: [...stacks, blankStack]}));
    setEditing(count);
    form.target.set(bind.stack(count, 'bagsPerLayer').field);
  }

  return (
    <Worksheet
      title="Count by stacks"
      icon="layers-outline"
      fields="stacks."
      used={count > 0}
      onClear={() => form.editQuantity(() => ({stacks: []}))}>
      <Remark text="For each stack: bags a layer × layers, plus any loose bags." />
      {count > 0 && (
        <View>
          {Array.from({length: count}, (_, index) => (
            <StackRow
              key={index}
              index={index}
              editing={index === editing}
              onEdit={setEditing}
            />
          ))}
        </View>
      )}
      <Calculated
        label="All stacks"
        words={({reading: {quantity}}) =>
          quantity.bagsCounted.fromWorksheet && quantity.bagsCounted.value
            ? countOf(quantity.bagsCounted.value, 'bag')
            : null
        }
      />
      {count >= limits.stacks ? (
        <Remark
          tone="waiting"
          text={`At most ${limits.stacks} stacks can be recorded.`}
        />
      ) : (
        !readOnly && (
          <ActionButton
            label="Add a stack"
            look="outline"
            icon="add"
            onPress={add}
          />
        )
      )}
    </Worksheet>
  );
}

const styles = StyleSheet.create({
  stack: {
    borderTopColor: palette.rule,
    borderTopWidth: 1,
    paddingBottom: space.md,
  },
  head: {marginRight: -space.md},
  column: {minWidth: 80},
});
