import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useCallback} from 'react';

export type HomeTabs = {
  Jobs: undefined;
  Logbook: undefined;
  Profile: undefined;
};

type OfJob = {jobId: string};
type OfInspection = {inspectionId: string};

export type Routes = {
  Home: NavigatorScreenParams<HomeTabs> | undefined;
  JobDetail: OfJob;
  Start: OfJob;
  Form: OfJob;
  Camera: OfJob;
  Review: OfJob;
  Status: OfInspection;
  Record: OfInspection;
  Outbox: undefined;
  SignInAgain: undefined;
};

export const useRouter = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();

/** The stack with a job's form on top. Going back leads to the job, and then home. */
export function formStack(jobId: string, home: {key?: string} = {}) {
  const params = {jobId};
  return {
    routes: [
      {name: 'Home' as const, key: home.key},
      {name: 'JobDetail' as const, params},
      {name: 'Form' as const, params},
    ],
  };
}

export function useOpenForm(): (jobId: string) => void {
  const router = useRouter();
  return useCallback(
    jobId => router.reset(formStack(jobId, router.getState().routes[0])),
    [router],
  );
}

export const useJobId = () =>
  useRoute<RouteProp<Routes, 'JobDetail'>>().params.jobId;

export const useInspectionId = () =>
  useRoute<RouteProp<Routes, 'Status'>>().params.inspectionId;
