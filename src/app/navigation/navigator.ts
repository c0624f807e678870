import {createNavigationContainerRef} from '@react-navigation/native';
import type {Routes} from '../../shared/navigation/routes';

export const navigator = createNavigationContainerRef<Routes>();

export function isShowingStatusOf(inspectionId: string): boolean {
  const route = navigator.isReady() ? navigator.getCurrentRoute() : undefined;
  return (
    route?.name === 'Status' &&
    (route.params as Routes['Status']).inspectionId === inspectionId
  );
}
