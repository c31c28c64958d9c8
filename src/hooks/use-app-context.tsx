import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import type { Services } from '../services/services';
import { createAppContext, type AppContext } from '../use-cases/app-context';

const Context = createContext<AppContext | null>(null);

interface AppProviderProps {
  services: Services;
  children: ReactNode;
}

export function AppProvider({ services, children }: AppProviderProps): ReactElement {
  const [context] = useState(() => createAppContext(services));
  return <Context value={context}>{children}</Context>;
}

export function useAppContext(): AppContext {
  const context = use(Context);
  if (!context) throw new Error('useAppContext() was called outside of AppProvider');
  return context;
}
