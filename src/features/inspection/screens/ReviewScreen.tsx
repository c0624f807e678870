import {StyleSheet} from 'react-native';
import {
  ActionButton,
  AppText,
  BlankSlate,
  Icon,
  Page,
  Remark,
  Tappable,
} from '../../../shared/components';
import {space} from '../../../theme';
import {WithDraft} from '../components/form/WithDraft';
import {ReviewSummary} from '../components/summary/ReviewSummary';
import {useReview} from '../hooks/useReview';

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
      <ReviewSummary findings={findings} entry={entry} changes={changes} />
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
