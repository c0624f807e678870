import {useState} from 'react';
import {
  ActionButton,
  Fold,
  LossPrompt,
  type FoldProps,
} from '../../../../shared/components';
import {usePart} from '../../../../shared/utils/observable.utils';
import {useDraftPart, useForm} from '../../form/form.context';

interface WorksheetProps extends Pick<
  FoldProps,
  'title' | 'icon' | 'children'
> {
  /** What its fields' names begin with. */
  fields: string;
  used: boolean;
  onClear?(): void;
}

/** Folded away until it is opened, is in use, or holds the fault that Review goes to. */
export function Worksheet({
  fields,
  used,
  onClear,
  children,
  ...fold
}: WorksheetProps) {
  const readOnly = useDraftPart(view => view.readOnly);
  const isTarget = usePart(
    useForm().target,
    field => field?.startsWith(fields) === true,
  );
  const [open, setOpen] = useState(used);
  const [clearing, setClearing] = useState(false);
  if (isTarget && !open) {
    setOpen(true);
  }
  return (
    <Fold {...fold} open={open} onToggle={() => setOpen(!open)}>
      {children}
      {onClear && used && !readOnly && (
        <ActionButton
          label="Clear this worksheet"
          look="quiet"
          onPress={() => setClearing(true)}
        />
      )}
      {clearing && (
        <LossPrompt
          title="Clear this worksheet?"
          message="Its figures are deleted, and you type the result yourself."
          confirmLabel="Clear"
          onCancel={() => setClearing(false)}
          onConfirm={() => {
            onClear?.();
            setClearing(false);
            setOpen(false);
          }}
        />
      )}
    </Fold>
  );
}
