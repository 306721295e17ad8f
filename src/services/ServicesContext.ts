import { createContext } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';
import type { Services } from './Services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
