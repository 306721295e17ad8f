import { api } from '../../api/generatedApi';
import { usePagedQuery } from '../../hooks/usePagedQuery';

const PAGE_SIZE = 10;

export function useSupportTickets() {
  return usePagedQuery(api.endpoints.listSupportTickets, { limit: PAGE_SIZE });
}
