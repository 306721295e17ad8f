import { useTranslation } from 'react-i18next';
import { api, useUpdateMeMutation } from '../../api/generatedApi';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Card } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';

export function SummaryEmailSwitch() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const meQuery = useApiQuery(api.endpoints.getMe, undefined);
  const [updateMe, { originalArgs }] = useUpdateMeMutation();
  const update = useAsyncAction(async (wantsSummaryEmail: boolean) => {
    await updateMe({ body: { wantsSummaryEmail } }).unwrap();
    await meQuery.refetch();
  });
  // The requested value is shown until the request settles.
  const preferences = update.isBusy ? originalArgs?.body : meQuery.data;

  return (
    <Card>
      <SwitchRow
        className="px-4 py-3"
        label={t('settings.summaryEmail.label')}
        description={t(
          isOnline ? 'settings.summaryEmail.description' : 'common.offline.needsConnection',
        )}
        value={preferences?.wantsSummaryEmail ?? false}
        isDisabled={!isOnline}
        onChange={update.run}
      />
    </Card>
  );
}
