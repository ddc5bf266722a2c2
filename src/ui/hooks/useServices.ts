import { createContext, use } from 'react';

import type { Services } from '../../createServices';
import type { Credentials } from '../../domain/account';
import type { UiPlatform } from '../../platform/Platform';

export interface UiServices extends Services, UiPlatform {
  /** `null` in a build without a demo account. */
  demoCredentials: Credentials | null;
  appVersion: string;
}

export const ServicesContext = createContext<UiServices | null>(null);

export function useServices(): UiServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
