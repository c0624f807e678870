import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  type InitialState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useContext, useState, type ReactElement} from 'react';
import {
  CameraScreen,
  InspectionFormScreen,
  ReviewScreen,
  StartScreen,
} from '../../features/inspection';
import {JobDetailScreen} from '../../features/jobs';
import {RecordScreen} from '../../features/logbook';
import {SignInAgainScreen} from '../../features/sign-in';
import {OutboxScreen, SubmissionStatusScreen} from '../../features/submission';
import {useWorkspace} from '../../services/services.context';
import {draftOf} from '../../services/work/work.types';
import type {Workspace} from '../../services/workspace/workspace.assembly';
import {formStack, type Routes} from '../../shared/navigation/routes';
import {palette} from '../../theme';
import {RecoveredContext} from '../providers/CrashGuard';
import {HomeTabBar} from './HomeTabBar';
import {navigator} from './navigator';

const Stack = createNativeStackNavigator<Routes>();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.brand,
    background: palette.page,
  },
};

function resumedForm({openForm, work}: Workspace): InitialState | undefined {
  const jobId = openForm.get();
  return jobId && draftOf(work.items.get().get(jobId))
    ? formStack(jobId)
    : undefined;
}

/** A screen under a resumed form is not drawn until the inspector goes back to it. */
function OnceSeen({children}: {children: ReactElement}) {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) {
    setSeen(true);
  }
  return seen ? children : null;
}

const layOut = ({children}: {children: ReactElement}) => (
  <OnceSeen>{children}</OnceSeen>
);

export function ScreenStack() {
  const workspace = useWorkspace();
  const recovered = useContext(RecoveredContext);
  const [initialState] = useState(() =>
    recovered ? undefined : resumedForm(workspace),
  );
  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      initialState={initialState}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={layOut}>
        <Stack.Screen name="Home" getComponent={() => HomeTabBar} />
        <Stack.Screen name="JobDetail" getComponent={() => JobDetailScreen} />
        <Stack.Screen name="Start" getComponent={() => StartScreen} />
        <Stack.Screen name="Form" getComponent={() => InspectionFormScreen} />
        <Stack.Screen name="Camera" getComponent={() => CameraScreen} />
        <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
        <Stack.Screen
          name="Status"
          getComponent={() => SubmissionStatusScreen}
        />
        <Stack.Screen name="Record" getComponent={() => RecordScreen} />
        <Stack.Screen name="Outbox" getComponent={() => OutboxScreen} />
        <Stack.Screen
          name="SignInAgain"
          getComponent={() => SignInAgainScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
