import {StyleSheet} from 'react-native';
import {
  ActionButton,
  AppText,
  BlankSlate,
  Facts,
  Icon,
  Notice,
  Page,
  Panel,
  Remark,
  SideBySide,
  Tappable,
} from '../../../shared/components';
import {compareWithEntry} from '../../../shared/utils/comparison.utils';
import {space} from '../../../theme';
import {WithDraft} from '../components/form/WithDraft';
import {FindingsSummary} from '../components/summary/FindingsSummary';
import {useReview} from '../hooks/useReview';
import {verdictOn} from '../words/verdict.words';

const TITLE = 'Review & submit';

function Review() {
  const {
    findings,
    entry,
    changes,
    declared,
    barred,
    busy,
    problem,
    toggleDeclared,
    submit,
  } = useReview();
  if (!findings) {
    return (
      <Page title={TITLE}>
        <BlankSlate
          icon="create-outline"
          title="The form needs another look"
          hint="The job has just changed. Go back and tap Review again."
        />
      </Page>
    );
  }

  const footer = (
    <>
      <Tappable
        role="checkbox"
        aria-checked={declared}
        onPress={toggleDeclared}
        style={styles.declaration}>
        <Icon name={declared ? 'checkbox' : 'square-outline'} size={28} />
        <AppText fill>
          I declare that I inspected this lot myself and that this record is
          true.
        </AppText>
      </Tappable>
      <Remark tone="failure" text={barred ?? problem} />
      <ActionButton
        label="Submit"
        icon="lock-closed"
        disabled={barred !== null}
        busy={busy}
        onPress={submit}
      />
    </>
  );
  return (
    <Page title={TITLE} subtitle={findings.lotRef} footer={footer}>
      <FindingsSummary findings={findings}>
        <Notice {...verdictOn(findings, entry)} />
        {entry && (
          <Panel title="Cross-check" icon="git-compare-outline" rows>
            <SideBySide
              headings={['Your inspection', 'Warehouse entry']}
              rows={Object.values(compareWithEntry(findings, entry))}
            />
          </Panel>
        )}
        {changes && (
          <Panel
            title="Changed since the last record"
            icon="swap-horizontal"
            rows>
            <Facts
              facts={
                changes.length > 0
                  ? changes
                  : [{label: 'Findings', value: 'Nothing changed'}]
              }
            />
          </Panel>
        )}
      </FindingsSummary>
    </Page>
  );
}

export function ReviewScreen() {
  return (
    <WithDraft>
      <Review />
    </WithDraft>
  );
}

const styles = StyleSheet.create({
  declaration: {flexDirection: 'row', alignItems: 'center', gap: space.md},
});
