import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Context,
} from 'react';
import type {Services} from './services.types';
import type {Session} from './session/session.store';
import type {Workspace} from './workspace/workspace.assembly';

export const ServicesContext = createContext<Services | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('A context was read outside its provider.');
  }
  return value;
}

export const useServices = () => useProvided(ServicesContext);
export const useSession = () => useProvided(SessionContext);
export const useWorkspace = () => useProvided(WorkspaceContext);

/** False while the app is put away. */
export function useInFront(): boolean {
  const {foreground} = useServices();
  const [inFront, setInFront] = useState(true);
  useEffect(() => foreground.watch(setInFront), [foreground]);
  return inFront;
}
