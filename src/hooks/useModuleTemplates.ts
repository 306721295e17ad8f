import { api, type ModuleKey } from '../api/generatedApi';
import { useAllPages } from './useAllPages';

/** Returns every check template of a park's module, or of the whole park. */
export function useModuleTemplates(parkId: string, moduleKey?: ModuleKey) {
  return useAllPages(api.endpoints.listCheckTemplates, { parkId, moduleKey });
}
