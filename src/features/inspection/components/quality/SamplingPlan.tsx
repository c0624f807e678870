import {useMemo, useState} from 'react';
import {
  bagsToSample,
  countOf,
  drawBags,
  figure,
  type Standard,
} from '../../../../../domain';
import {
  ActionButton,
  AppText,
  Fold,
  Remark,
} from '../../../../shared/components';
import {useDraftPart} from '../../form/form.context';

const SHOWN_AT_ONCE = 200;

function BagNumbers({bags, count}: {bags: number; count: number}) {
  const seed = useDraftPart(({draft}) => draft.quality.samplingSeed);
  const drawn = useMemo(() => drawBags(seed, bags, count), [seed, bags, count]);
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  return (
    <>
      <Remark text="Number the bags in the order that you counted them, and open these. They are drawn at random." />
      <AppText kind="figure">{drawn.slice(0, shown).join(',  ')}</AppText>
      {shown < count && (
        <ActionButton
          label="Show more"
          look="quiet"
          onPress={() => setShown(shown + SHOWN_AT_ONCE)}
        />
      )}
    </>
  );
}

export function SamplingPlan({table}: {table: Standard}) {
  const bags = useDraftPart(({reading}) => reading.quantity.bagsCounted.value);
  const [open, setOpen] = useState(false);
  if (bags === null) {
    return (
      <Remark
        icon="shuffle"
        text="Count the bags first, and Lotseal picks the ones to sample."
      />
    );
  }
  const count = bagsToSample(table, bags);
  return (
    <Fold
      title={`Sample ${figure(count)} of ${countOf(bags, 'bag')}`}
      icon="shuffle"
      open={open}
      onToggle={() => setOpen(!open)}>
      {count < bags && <BagNumbers bags={bags} count={count} />}
      <Remark text="Draw from the top, middle and bottom of each bag." />
    </Fold>
  );
}
