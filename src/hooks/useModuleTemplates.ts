import { skipToken } from '@reduxjs/toolkit/query';
import { api, type ModuleKey } from '../api/generatedApi';
import { useAllPages } from './useAllPages';

/** Returns every template of a park's module. Skipped without `parkId`. */
export function useModuleTemplates(parkId: string | undefined, moduleKey: ModuleKey) {
  return useAllPages(api.endpoints.listCheckTemplates, parkId ? { parkId, moduleKey } : skipToken);
}
