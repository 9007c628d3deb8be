import { createContext } from 'react';
import type { Catalog } from '../modules/content/Catalog';
import type { TaskLoader } from '../modules/content/TaskLoader';
import type { Services } from '../services/Services';
import { useRequiredContext } from './useRequiredContext';

export interface Environment extends Services {
  catalog: Catalog;
  taskLoader: TaskLoader;
}

export const EnvironmentContext = createContext<Environment | undefined>(undefined);

export function useEnvironment(): Environment {
  return useRequiredContext(EnvironmentContext, 'EnvironmentContext');
}
