import { skipToken } from '@reduxjs/toolkit/query';
import { api, type Member } from '../api/generatedApi';
import { useApiQuery } from './useApiQuery';

const NO_MEMBERS: Member[] = [];

/** Returns the active members who can access `parkId`, by name. Empty until they have loaded. */
export function useParkMembers(parkId: string | undefined): Member[] {
  const { data } = useApiQuery(api.endpoints.listMembers, parkId ? { parkId } : skipToken);
  return data?.items ?? NO_MEMBERS;
}
