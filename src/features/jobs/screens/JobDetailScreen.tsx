import {StyleSheet, View} from 'react-native';
import {aflatoxinLimitOf, countOf, measure, type Job} from '../../../../domain';
import {
  ActionButton,
  AppText,
  BlankSlate,
  Facts,
  Line,
  LinkRow,
  Notice,
  Page,
  Panel,
  Remark,
  StatusPill,
  type Fact,
} from '../../../shared/components';
import {
  commodityWords,
  dotted,
  momentWords,
  revisionWords,
  sentenceCase,
} from '../../../shared/utils/words.utils';
import {space} from '../../../theme';
import {NextStepButton} from '../../submission';
import {DeclaredPanel} from '../components/DeclaredPanel';
import {GradeTable} from '../components/GradeTable';
import {JobNotices} from '../components/JobNotices';
import {useJobDetail} from '../hooks/useJobDetail';

const MOST_NEIGHBOURS = 5;

function gradingFacts(job: Job): Fact[] {
  const limit = aflatoxinLimitOf(job);
  return [
    {label: 'Grade requested', value: job.requestedGrade},
    {label: 'Standard', value: job.standardTable?.name ?? job.standard},
    ...(limit === null
      ? []
      : [{label: 'Aflatoxin limit', value: measure(limit, 'ppb')}]),
  ];
}

export function JobDetailScreen() {
  const detail = useJobDetail();
  const {shown, step, changes, records, neighbours} = detail;
  if (!shown) {
    return (
      <Page title="Job detail">
        <BlankSlate
          icon="book-outline"
          title="This job is finished"
          hint="Its records are in the Logbook."
        />
      </Page>
    );
  }

  const {job, status} = shown;
  const {contactPhone} = job;
  return (
    <Page
      title="Job detail"
      subtitle={job.lotRef}
      footer={step && <NextStepButton step={step} />}>
      <JobNotices jobId={job.id} />
      {changes.length > 0 && (
        <Notice
          tone="waiting"
          title="This job has changed"
          message={changes.join('\n')}
          onDismiss={detail.acknowledgeChanges}
        />
      )}
      <Panel rows>
        <Line wrap style={styles.head}>
          <AppText kind="title">{commodityWords(job.commodity)}</AppText>
          <StatusPill status={status} />
        </Line>
        <Facts
          facts={[
            {label: 'Lot reference', value: job.lotRef},
            {label: 'Producer', value: job.producerName},
            {label: 'Warehouse', value: dotted(job.warehouseName, job.region)},
            {label: 'Due', value: momentWords(job.dueAt, job.timeZone)},
            ...(contactPhone ? [{label: 'Contact', value: contactPhone}] : []),
          ]}
        />
        <View style={styles.actions}>
          <Line>
            {contactPhone && (
              <ActionButton
                label="Call"
                look="outline"
                icon="call-outline"
                onPress={() => detail.call(contactPhone)}
              />
            )}
            <ActionButton
              label="Directions"
              look="outline"
              icon="navigate-outline"
              fill
              onPress={() => detail.showOnMap(job)}
            />
          </Line>
          <Remark tone="failure" text={detail.handOffProblem} />
        </View>
      </Panel>
      {records.length > 0 && (
        <Panel title="Your records" icon="documents-outline" rows>
          {records.map(({inspectionId, revision, finalState, verdict, at}) => (
            <LinkRow
              key={inspectionId}
              title={revisionWords(revision)}
              detail={sentenceCase(
                verdict?.reasons.join('; ') || momentWords(at),
              )}
              badge={<StatusPill status={finalState} />}
              onPress={() => detail.openStatus(inspectionId)}
            />
          ))}
        </Panel>
      )}
      <DeclaredPanel
        job={job}
        entry={detail.entry}
        expectsEntry={detail.isHeld}
      />
      <Panel title="Grading" icon="ribbon-outline" rows>
        <Facts facts={gradingFacts(job)} />
        {job.standardTable && <GradeTable table={job.standardTable} />}
      </Panel>
      {neighbours.length > 0 && (
        <Panel
          title={`${countOf(neighbours.length, 'more job')} at this warehouse`}
          icon="business-outline"
          rows>
          {neighbours.slice(0, MOST_NEIGHBOURS).map(other => (
            <LinkRow
              key={other.job.id}
              title={commodityWords(other.job.commodity)}
              detail={other.job.lotRef}
              badge={<StatusPill status={other.status} />}
              onPress={() => detail.openJob(other.job.id)}
            />
          ))}
        </Panel>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  head: {justifyContent: 'space-between', paddingVertical: space.md},
  actions: {gap: space.sm, paddingBottom: space.md},
});
