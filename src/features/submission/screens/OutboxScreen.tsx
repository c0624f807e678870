import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  BlankSlate,
  LinkRow,
  Notice,
  Page,
  Panel,
  StatusPill,
} from '../../../shared/components';
import {
  commodityWords,
  dotted,
  momentWords,
} from '../../../shared/utils/words.utils';
import {space} from '../../../theme';
import {UnsentControls} from '../components/UnsentControls';
import {useOutbox} from '../hooks/useOutbox';

export function OutboxScreen() {
  const {link, items, action, open} = useOutbox();
  return (
    <Page
      title="Outbox"
      subtitle="Sends while Lotseal is open"
      footer={<ActionButton {...action} />}>
      {link && <Notice {...link} />}
      {items.length === 0 && (
        <BlankSlate
          icon="checkmark-done"
          title="Nothing is waiting"
          hint="The server has every inspection that you submitted."
        />
      )}
      {items.map(item => (
        <Panel key={item.record.id} rows>
          <LinkRow
            title={commodityWords(item.record.commodity)}
            detail={dotted(
              item.record.lotRef,
              momentWords(item.record.submittedAt),
            )}
            badge={
              <StatusPill
                status={item.syncState === 'failed' ? 'failed' : 'queued'}
              />
            }
            onPress={() => open(item.record.id)}
          />
          <View style={styles.controls}>
            <UnsentControls item={item} />
          </View>
        </Panel>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: {gap: space.sm, paddingBottom: space.md},
});
