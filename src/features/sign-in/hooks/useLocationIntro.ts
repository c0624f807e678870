import {useServices, useWorkspace} from '../../../services/services.context';

export function useLocationIntro(): {proceed(): void} {
  const {location} = useServices();
  const {locationExplained} = useWorkspace();
  return {
    proceed: () =>
      location.request().finally(() => locationExplained.set(true)),
  };
}
