import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  figure,
  measure,
  readNext,
  type Series,
  type SeriesRule,
} from '../../../../../domain';
import {
  ActionButton,
  AppText,
  Icon,
  Line,
  Tappable,
} from '../../../../shared/components';
import {withoutIndex} from '../../../../shared/utils/list.utils';
import {corner, space, tones} from '../../../../theme';
import {useDraftPart, useForm} from '../../form/form.context';
import type {Binding} from '../../form/form.fields';
import {NumberInput} from './DraftInput';

interface SeriesInputProps {
  binding: Binding<Series>;
  rule: SeriesRule;
  /** The positions of the figures that stand out. */
  outliersIn?(figures: number[]): number[];
}

function Figures({binding, rule, outliersIn}: SeriesInputProps) {
  const form = useForm();
  const figures = useDraftPart(({draft}) => binding.read(draft).figures);
  const readOnly = useDraftPart(view => view.readOnly);
  const [removal, setRemoval] = useState<{
    value: number;
    before: number[];
    after: number[];
  }>();
  const outliers = outliersIn?.(figures) ?? [];
  const write = (list: number[]) =>
    binding.write(form, {
      ...binding.read(form.view.get().draft),
      figures: list,
    });

  function remove(value: number, index: number) {
    const after = withoutIndex(figures, index);
    setRemoval({value, before: figures, after});
    write(after);
  }

  const chips = figures.map((value, index) => {
    const isOutlier = outliers.includes(index);
    const {ink, fill} = tones[isOutlier ? 'waiting' : 'brand'];
    return (
      <Tappable
        key={index}
        aria-label={`Remove ${measure(value, rule.unit)}${isOutlier ? ', which stands out' : ''}`}
        disabled={readOnly}
        onPress={() => remove(value, index)}
        style={[styles.chip, {backgroundColor: fill}]}>
        {isOutlier && <Icon name="warning" size={16} color={ink} />}
        <AppText kind="strong" color={ink}>
          {figure(value)}
        </AppText>
        <Icon name="close" size={16} color={ink} />
      </Tappable>
    );
  });
  return (
    <>
      {chips.length > 0 && <Line wrap>{chips.reverse()}</Line>}
      {removal?.after === figures && (
        <ActionButton
          label={`Put back ${measure(removal.value, rule.unit)}`}
          look="quiet"
          icon="arrow-undo"
          onPress={() => write(removal.before)}
        />
      )}
    </>
  );
}

/** Figures entered one after another, newest first, with the keyboard staying up. */
export function SeriesInput(props: SeriesInputProps) {
  const {binding, rule} = props;
  const form = useForm();
  const readOnly = useDraftPart(view => view.readOnly);
  const current = () => binding.read(form.view.get().draft);

  function add() {
    const next = readNext(current(), rule);
    if ('value' in next) {
      binding.write(form, {
        figures: [...current().figures, next.value],
        typing: '',
      });
    }
    form.target.set(binding.field);
  }

  return (
    <>
      <NumberInput
        rule={rule}
        binding={{
          field: binding.field,
          read: draft => binding.read(draft).typing,
          write: (_, typing) => binding.write(form, {...current(), typing}),
        }}
        enterKeyHint="next"
        blurOnSubmit={false}
        onSubmitEditing={add}
        beside={<ActionButton label="Add" disabled={readOnly} onPress={add} />}
      />
      <Figures {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: corner.lg,
    paddingHorizontal: space.md,
  },
});
