import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {LocationIntroScreen, SignInScreen} from '../../features/sign-in';
import {
  SessionContext,
  WorkspaceContext,
} from '../../services/services.context';
import type {Session} from '../../services/session/session.store';
import type {Workspace} from '../../services/workspace/workspace.assembly';
import {SealMark} from '../../shared/components';
import {useObserved} from '../../shared/utils/observable.utils';
import {palette} from '../../theme';
import {ScreenStack} from '../navigation/ScreenStack';
import {Toasts} from './Toasts';

function SignedIn({workspace}: {workspace: Workspace}) {
  useEffect(() => workspace.start(), [workspace]);
  return (
    <WorkspaceContext value={workspace}>
      {useObserved(workspace.locationExplained) ? (
        <ScreenStack />
      ) : (
        <LocationIntroScreen />
      )}
      <Toasts />
    </WorkspaceContext>
  );
}

function Restored({session}: {session: Session}) {
  const workspace = useObserved(session.workspace);
  return (
    <SessionContext value={session}>
      {workspace ? (
        <SignedIn
          key={workspace.profile.get().inspector.id}
          workspace={workspace}
        />
      ) : (
        <SignInScreen />
      )}
    </SessionContext>
  );
}

/** Shows the launch screen until the phone's copy is read, then sign-in or the inspector's work. */
export function SessionGate({restore}: {restore(): Promise<Session>}) {
  const [outcome, setOutcome] = useState<
    {session: Session} | {error: unknown}
  >();
  useEffect(() => {
    restore().then(
      session => setOutcome({session}),
      error => setOutcome({error}),
    );
  }, [restore]);

  if (!outcome) {
    return (
      <View style={styles.launch}>
        <SealMark size={144} />
      </View>
    );
  }
  if ('error' in outcome) {
    throw outcome.error;
  }
  return <Restored session={outcome.session} />;
}

const styles = StyleSheet.create({
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.brand,
  },
});
