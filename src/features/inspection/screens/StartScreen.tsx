import {START_RADIUS_M} from '../../../../domain';
import {
  ActionButton,
  Choices,
  Notice,
  Page,
  Panel,
  Remark,
  TextField,
} from '../../../shared/components';
import {distanceWords} from '../../../shared/utils/words.utils';
import {FixPanel} from '../components/start/FixPanel';
import {ObstacleNotice} from '../components/start/ObstacleNotice';
import {useStart} from '../hooks/useStart';

const presets = [
  'The warehouse pin is wrong',
  'The lot is at another store',
  'The lot is on a truck',
];

export function StartScreen() {
  const starting = useStart();
  const {check, obstacle, problem, reason, reasonFault, setReason} = starting;
  const isFar = check?.verdict === 'far';
  const footer = (isFar || problem) && (
    <>
      <Remark
        tone="failure"
        text={problem ?? (reasonFault && 'Give a reason to start from here.')}
      />
      <ActionButton
        label={isFar ? 'Start anyway' : 'Try again'}
        busy={starting.busy}
        onPress={starting.start}
      />
    </>
  );

  return (
    <Page
      title="Location check"
      subtitle={starting.job?.warehouseName}
      footer={footer}>
      {isFar && (
        <>
          <Notice
            tone="waiting"
            title={`You are ${distanceWords(check.distanceM)} from the warehouse`}
            message={`Move to within ${START_RADIUS_M} m, or give a reason. The record keeps the distance and the reason.`}
          />
          <Panel>
            <Choices
              label="Common reasons"
              options={presets}
              chosen={reason}
              onPress={setReason}
            />
            <TextField
              label="Reason"
              required
              value={reason}
              error={reasonFault}
              onChangeText={setReason}
            />
          </Panel>
        </>
      )}
      {obstacle ? (
        <ObstacleNotice
          obstacle={obstacle}
          onAsk={starting.ask}
          onSettings={starting.openSettings}
        />
      ) : (
        <FixPanel fix={starting.fix} check={check} />
      )}
      {starting.isSlow && !obstacle && (!check || check.verdict === 'weak') && (
        <Notice
          tone="info"
          icon="sunny-outline"
          title="Step outside"
          message="A metal roof blocks GPS. Stand under open sky for a minute. The form opens by itself once the fix is good."
        />
      )}
    </Page>
  );
}
