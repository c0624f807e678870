import type {ReactNode} from 'react';
import {
  assessFindings,
  readingsOf,
  wetLotNote,
  type Findings,
} from '../../../../../domain';
import {
  AppText,
  Facts,
  Notice,
  Panel,
  Remark,
} from '../../../../shared/components';
import {
  factsOf,
  startFactsOf,
  type FactGroup,
} from '../../words/findings.words';
import {
  aflatoxinAlarm,
  liveInsectsAlarm,
  suggestionNotice,
} from '../../words/grade.words';
import {PhotoGrid} from '../photos/PhotoGrid';

function FactPanel({title, icon, facts}: FactGroup) {
  return (
    <Panel title={title} icon={icon} rows>
      <Facts facts={facts} />
    </Panel>
  );
}

interface FindingsSummaryProps {
  findings: Findings;
  /** Drawn under the alarms, which nothing may push out of sight. */
  children: ReactNode;
}

/** Everything in an inspection, read-only: in Review, and again in the sealed record. */
export function FindingsSummary({findings, children}: FindingsSummaryProps) {
  const {aflatoxinPpb, aflatoxinLimitPpb, notes, photos} = findings;
  const assessment = assessFindings(findings, findings);
  const suggestion = suggestionNotice(
    findings,
    readingsOf(findings),
    assessment,
  );
  return (
    <>
      {assessment.aflatoxinOverLimit && (
        <Notice
          {...aflatoxinAlarm(aflatoxinPpb ?? 0, aflatoxinLimitPpb ?? 0)}
        />
      )}
      {assessment.liveInsects && <Notice {...liveInsectsAlarm} />}
      {children}
      {factsOf(findings).map(group => (
        <FactPanel key={group.title} {...group} />
      ))}
      {suggestion && <Notice {...suggestion} />}
      <Remark
        tone="info"
        text={wetLotNote(
          findings.standardTable,
          findings.moisturePct,
          findings.netKg,
        )}
      />
      {notes !== '' && (
        <Panel title="Certification notes" icon="document-text-outline">
          <AppText>{notes}</AppText>
        </Panel>
      )}
      {photos.length > 0 && (
        <Panel title="Photos" icon="camera-outline">
          <PhotoGrid photos={photos} />
        </Panel>
      )}
      <FactPanel {...startFactsOf(findings)} />
    </>
  );
}
