import {countOf} from '../../../../domain';
import {
  ActionButton,
  BlankSlate,
  Line,
  Notice,
  Page,
  Panel,
  Remark,
} from '../../../shared/components';
import {dotted, revisionWords} from '../../../shared/utils/words.utils';
import {NextStepButton} from '../components/NextStepButton';
import {Timeline} from '../components/Timeline';
import {UnsentControls} from '../components/UnsentControls';
import {useSubmissionStatus} from '../hooks/useSubmissionStatus';
import {milestonesOf, standingOf} from '../submission.words';

export function SubmissionStatusScreen() {
  const {entry, unsent, outbox, revision, aftermath, openRecord, backToJobs} =
    useSubmissionStatus();
  const isQueued = unsent?.syncState === 'queued';
  const footer = revision ? (
    <>
      <Remark
        text={`${countOf(revision.left, 'revision')} left. A revision starts from this record.`}
      />
      <NextStepButton step={revision.step} />
    </>
  ) : (
    <Line>
      {isQueued && <ActionButton {...outbox.action} look="outline" />}
      <ActionButton label="Back to jobs" fill onPress={backToJobs} />
    </Line>
  );

  return (
    <Page
      title="Submission status"
      subtitle={
        entry &&
        dotted(
          entry.lotRef,
          entry.revision > 0 && revisionWords(entry.revision),
        )
      }
      footer={footer}>
      {entry ? (
        <>
          <Notice {...standingOf(entry)} />
          {aftermath && (
            <Notice
              tone="neutral"
              title="What happens next"
              message={aftermath}
            />
          )}
          {unsent && (
            <Panel>
              {isQueued && (
                <Remark
                  tone="waiting"
                  icon={outbox.link?.icon}
                  text={outbox.link?.title}
                />
              )}
              <UnsentControls item={unsent} />
            </Panel>
          )}
          <Panel title="Progress" icon="git-commit-outline">
            <Timeline milestones={milestonesOf(entry)} />
          </Panel>
          <ActionButton
            label="View the record"
            look="outline"
            icon="document-text-outline"
            onPress={openRecord}
          />
        </>
      ) : (
        <BlankSlate
          icon="document-outline"
          title="No record here"
          hint="It was deleted, or has not reached this phone yet."
        />
      )}
    </Page>
  );
}
