import {useEffect, useState} from 'react';
import {useWorkspace} from '../../../services/services.context';
import type {SaveState} from '../../../services/storage/storage.writer';

const SAVED_DEBOUNCE_MS = 700;

/**
 * Returns the save state with only the transition to `saved` debounced, so the
 * indicator does not flicker on each keystroke. Other states are reported immediately.
 */
export function useDebouncedSaveState(): SaveState {
  const {saveState} = useWorkspace();
  const [debouncedState, setDebouncedState] = useState(saveState.get);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function handleStateChange() {
      clearTimeout(timer);
      const state = saveState.get();
      if (state === 'saved') {
        timer = setTimeout(() => setDebouncedState(state), SAVED_DEBOUNCE_MS);
      } else {
        setDebouncedState(state);
      }
    }
    handleStateChange();
    const unsubscribe = saveState.subscribe(handleStateChange);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [saveState]);

  return debouncedState;
}
