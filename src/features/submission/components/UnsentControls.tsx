import type {SealedItem} from '../../../services/work/work.types';
import {ActionButton, LossPrompt, Remark} from '../../../shared/components';
import {useUnsentItem} from '../hooks/useUnsentItem';

/** How far a record has got, or why it failed and what can be done with it. */
export function UnsentControls({item}: {item: SealedItem}) {
  const unsent = useUnsentItem(item);
  if (item.syncState === 'queued') {
    return (
      <>
        <Remark
          tone="info"
          icon="cloud-upload-outline"
          text={unsent.progress}
        />
        <Remark tone="waiting" text={unsent.hindrance} />
        <Remark
          tone="failure"
          text={
            unsent.overdue &&
            `${unsent.overdue}. The producer is waiting on it.`
          }
        />
      </>
    );
  }
  return (
    <>
      <Remark tone="failure" text={item.failure} />
      <Remark tone="failure" text={unsent.problem} />
      {unsent.canReopen && (
        <ActionButton
          label="Reopen as a draft"
          icon="create-outline"
          onPress={unsent.reopen}
        />
      )}
      <ActionButton
        label="Delete this record"
        look="quiet"
        icon="trash-outline"
        onPress={() => unsent.setConfirming(true)}
      />
      {unsent.confirming && (
        <LossPrompt
          title="Delete this record?"
          message={`The inspection of ${item.record.lotRef} never reached the server. It will be gone for good.`}
          confirmLabel="Delete"
          problem={unsent.problem}
          onConfirm={unsent.discard}
          onCancel={() => unsent.setConfirming(false)}
        />
      )}
    </>
  );
}
