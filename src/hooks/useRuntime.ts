import { createContext, use } from 'react';
import type { AppServices } from '../services/core/appServices';
import type { AppRuntime } from '../store/appRuntime';

export const ServicesContext = createContext<AppServices | null>(null);
export const RuntimeContext = createContext<AppRuntime | null>(null);

const requireValue = <T>(value: T | null, contextName: string): T => {
  if (value === null) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
};

/** Unlike the runtime, the services are also available when storage fails to load. */
export const useServices = (): AppServices =>
  requireValue(use(ServicesContext), 'ServicesContext');

export const useRuntime = (): AppRuntime =>
  requireValue(use(RuntimeContext), 'RuntimeContext');
