import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Incident } from '../../api/generatedApi';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSheet } from '../../hooks/useSheet';
import { showSuccessToast } from '../../utils/toast';
import { Button } from '../common/Button';
import { ConnectionNotice } from '../common/ConnectionNotice';
import { StatusNoteSheet } from './StatusNoteSheet';
import { useUpdateIncident } from './useUpdateIncident';

/** For managers only. */
export function IncidentStatusActions({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const closeSheet = useSheet();
  const reopenSheet = useSheet();
  const updateIncident = useUpdateIncident(incident.id);
  const investigation = useAsyncAction(async () => {
    await updateIncident({ status: 'investigating' });
    showSuccessToast(t('incidents.detail.investigating'));
  });
  const { status } = incident;
  const buttonProps = { className: 'grow', isDisabled: !useIsOnline() };

  return (
    <>
      <ConnectionNotice message={t('incidents.detail.offline')} />
      <View className="flex-row flex-wrap gap-2">
        {status === 'closed' ? (
          <Button
            variant="secondary"
            icon="lock-open-variant-outline"
            label={t('incidents.reopen.action')}
            onPress={reopenSheet.open}
            {...buttonProps}
          />
        ) : (
          <Button
            variant="secondary"
            icon="check"
            label={t('incidents.close.action')}
            onPress={closeSheet.open}
            {...buttonProps}
          />
        )}
        {status === 'open' && (
          <Button
            icon="magnify"
            label={t('incidents.detail.investigate')}
            isBusy={investigation.isBusy}
            onPress={investigation.run}
            {...buttonProps}
          />
        )}
      </View>
      <StatusNoteSheet sheet={closeSheet} incident={incident} transition="close" />
      <StatusNoteSheet sheet={reopenSheet} incident={incident} transition="reopen" />
    </>
  );
}
