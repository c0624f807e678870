import {
  aflatoxinLimitOf,
  measure,
  needsAflatoxin,
  qualityRules,
} from '../../../../../domain';
import {Notice, Panel, Remark} from '../../../../shared/components';
import {useDraftPart} from '../../form/form.context';
import {bind} from '../../form/form.fields';
import {aflatoxinAlarm} from '../../words/grade.words';
import {DraftInput, NumberInput} from '../form/DraftInput';
import {Worksheet} from '../form/Worksheet';

function AflatoxinLimit() {
  const limit = useDraftPart(({job}) => aflatoxinLimitOf(job));
  const value = useDraftPart(({reading}) => reading.quality.aflatoxinPpb);
  const isOver = useDraftPart(
    ({reading}) => reading.quality.assessment.aflatoxinOverLimit,
  );
  if (limit === null) {
    return null;
  }
  if (value === null) {
    return (
      <Remark
        text={`Limit: ${measure(limit, 'ppb')}. Enter 0 if none was detected.`}
      />
    );
  }
  return isOver ? (
    <Notice {...aflatoxinAlarm(value, limit)} />
  ) : (
    <Remark
      tone="success"
      text={`Within the limit of ${measure(limit, 'ppb')}`}
    />
  );
}

export function AflatoxinPanel() {
  const required = useDraftPart(({job}) => needsAflatoxin(job));
  const hasMethod = useDraftPart(
    ({draft}) => draft.quality.aflatoxinMethod !== '',
  );
  return (
    <Panel
      title={required ? 'Aflatoxin test' : 'Aflatoxin test (optional)'}
      icon="flask-outline">
      <NumberInput
        rule={qualityRules.aflatoxinPpb}
        binding={bind.quality('aflatoxinPpb')}
        required={required}>
        <AflatoxinLimit />
      </NumberInput>
      <Worksheet
        title="Note the test method"
        icon="create-outline"
        fields="aflatoxinMethod"
        used={hasMethod}>
        <DraftInput
          label="Test method"
          binding={bind.quality('aflatoxinMethod')}
          placeholder="Lateral flow strip, ELISA…"
        />
      </Worksheet>
    </Panel>
  );
}
