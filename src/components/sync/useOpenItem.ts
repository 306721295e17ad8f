import { useNavigation } from '@react-navigation/native';
import { useOptionalMembership } from '../../hooks/useMembership';
import type { OutboxItem } from '../../sync/types';

/** Returns a function that opens the detail of `item`, or undefined if the user cannot see one. */
export function useOpenItem({ kind, clientId, result }: OutboxItem): (() => void) | undefined {
  const { navigate } = useNavigation();
  if (useOptionalMembership() === null) {
    return undefined;
  }
  switch (kind) {
    case 'checkRecord':
      return () => navigate('CheckRecordDetail', { clientId });
    case 'incident':
      return result
        ? () => navigate('IncidentDetail', { incidentId: result.id })
        : () => navigate('UnsentIncident', { clientId });
    case 'job':
      return result
        ? () => navigate('JobDetail', { jobId: result.id })
        : () => navigate('UnsentJob', { clientId });
    case 'skip':
    case 'bulkSkip':
      return undefined;
  }
}
