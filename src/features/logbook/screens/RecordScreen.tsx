import {Platform, StyleSheet} from 'react-native';
import {
  ActionButton,
  AppText,
  BlankSlate,
  Notice,
  Page,
  Panel,
  Placeholders,
  Remark,
} from '../../../shared/components';
import {
  dotted,
  momentWords,
  revisionWords,
} from '../../../shared/utils/words.utils';
import {FindingsSummary} from '../../inspection';
import {standingOf} from '../../submission';
import {useRecordView} from '../hooks/useRecordView';

export function RecordScreen() {
  const {entry, record, isIntact, openStatus} = useRecordView();
  const sealed = record.value;
  return (
    <Page
      title="Sealed record"
      subtitle={dotted(entry?.lotRef, 'Read-only')}
      footer={
        <ActionButton label="View status" look="outline" onPress={openStatus} />
      }>
      {entry && <Notice {...standingOf(entry)} />}
      {sealed && (
        <FindingsSummary findings={sealed}>
          <Panel title="Record hash" icon="lock-closed-outline">
            <AppText kind="caption" selectable style={styles.hash}>
              {sealed.recordHash}
            </AppText>
            {isIntact && (
              <Remark
                tone="success"
                text="Intact: this phone worked out the same hash."
              />
            )}
            {isIntact === false && (
              <Remark
                tone="failure"
                text="Not intact: this copy does not match its hash."
              />
            )}
            <Remark
              text={`${revisionWords(sealed.revision)}, sealed ${momentWords(sealed.submittedAt)}`}
            />
          </Panel>
        </FindingsSummary>
      )}
      {!sealed && !record.problem && (
        <Placeholders label="Loading the record" />
      )}
      {record.problem && (
        <BlankSlate
          icon="cloud-offline-outline"
          title="This record is not on this phone yet"
          hint={record.problem}>
          <ActionButton
            label="Try again"
            look="outline"
            onPress={record.retry}
          />
        </BlankSlate>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  hash: {fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'})},
});
