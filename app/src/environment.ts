import { createContext, use } from 'react';
import type { Api } from './api/api';
import type { Device } from './device/device';

/** What an entry point hands to <App>. */
export interface Environment {
  api: Api;
  device: Device;
}

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = use(EnvironmentContext);
  if (!environment) throw new Error('useEnvironment() must be called inside <App>');
  return environment;
}
