import { type Context, createContext, use } from 'react';

import type { Services } from '@/services/ports/services';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (value === undefined) throw new Error('This hook was used outside its provider.');
  return value;
}

export function useServices(): Services {
  return useProvided(ServicesContext);
}
