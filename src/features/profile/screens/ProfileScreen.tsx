import {countOf} from '../../../../domain';
import {appVersion} from '../../../config/version';
import {
  ActionButton,
  AppText,
  Facts,
  Ground,
  LossPrompt,
  Masthead,
  Notice,
  Panel,
  Scroller,
} from '../../../shared/components';
import {dayWords} from '../../../shared/utils/words.utils';
import {LinkBanner} from '../../submission';
import {PasskeysPanel} from '../components/PasskeysPanel';
import {useProfile} from '../hooks/useProfile';

function signOutWords(unsent: string[]) {
  if (unsent.length === 0) {
    return {
      title: 'Sign out?',
      message:
        'You will need signal to sign in again. Your drafts stay on this phone for you.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${countOf(unsent.length, 'inspection')} not sent yet`,
    message: `Signing out now deletes for good:\n${unsent.join('\n')}`,
    confirmLabel: 'Delete and sign out',
  };
}

export function ProfileScreen() {
  const {
    inspector,
    standing,
    unsent,
    confirming,
    problem,
    setConfirming,
    signOut,
  } = useProfile();
  return (
    <Ground>
      <Masthead title="Profile" subtitle={inspector.name} />
      <LinkBanner />
      <Scroller>
        <Notice {...standing} />
        <Panel title="Certifying agent" icon="id-card-outline" rows>
          <Facts
            facts={[
              {label: 'Name', value: inspector.name},
              {label: 'Phone', value: inspector.phone},
              {label: 'E-mail', value: inspector.email},
              {label: 'Licence number', value: inspector.licenceNo},
              {
                label: 'Licence expiry',
                value: dayWords(inspector.licenceExpiry),
              },
              {label: 'Regions', value: inspector.regions.join(', ') || 'None'},
            ]}
          />
        </Panel>
        <PasskeysPanel />
        <Panel title="What Lotseal collects" icon="shield-checkmark-outline">
          <AppText soft>
            Your contact details, where you are when you start an inspection or
            take a photo, and what you record. All of it is linked to you and
            goes to the certification platform. Nothing is used for advertising.
          </AppText>
        </Panel>
        <ActionButton
          label="Sign out"
          look="outline"
          icon="log-out-outline"
          onPress={() => setConfirming(true)}
        />
        <AppText kind="caption" soft centred>
          Lotseal {appVersion}
        </AppText>
      </Scroller>
      {confirming && (
        <LossPrompt
          {...signOutWords(unsent)}
          icon="log-out-outline"
          problem={problem}
          onConfirm={signOut}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Ground>
  );
}
