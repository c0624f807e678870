import {
  ActionButton,
  AppText,
  IconButton,
  Line,
  Panel,
  Remark,
} from '../../../shared/components';
import {momentWords} from '../../../shared/utils/words.utils';
import {usePasskeys} from '../hooks/usePasskeys';

export function PasskeysPanel() {
  const {list, canAdd, busy, problem, add, remove} = usePasskeys();
  return (
    <Panel title="Passkeys" icon="finger-print">
      <AppText soft>
        Sign in with your fingerprint or screen lock. On a shared phone, anyone
        who can unlock it could use your passkey.
      </AppText>
      {list.value?.map(({id, addedAt}) => (
        <Line key={id}>
          <AppText kind="strong" fill>
            Added {momentWords(addedAt)}
          </AppText>
          <IconButton
            label={`Remove the passkey added ${momentWords(addedAt)}`}
            icon="trash-outline"
            onPress={() => remove(id)}
          />
        </Line>
      ))}
      <Remark tone="failure" text={problem} />
      {list.problem ? (
        <>
          <Remark tone="info" text={list.problem} />
          <ActionButton label="Try again" look="outline" onPress={list.retry} />
        </>
      ) : (
        canAdd && (
          <ActionButton
            label="Add a passkey"
            look="outline"
            icon="add"
            busy={busy}
            onPress={add}
          />
        )
      )}
    </Panel>
  );
}
