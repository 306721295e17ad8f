import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { alertPreferencesChanged } from '../../store/slices/preferencesSlice';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { AlertPermissionNotice } from './AlertPermissionNotice';

/** The phone's notification permission, and the switches for each group of local alerts. */
export function AlertSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permission } = useAlertPermission();
  const preferences = useAppSelector(state => state.preferences);
  const isGranted = permission === 'granted';
  return (
    <View className="gap-3">
      <AlertPermissionNotice />
      <RowGroup>
        {isGranted && (
          <ListRow
            title={t('notifications.settings.phoneAlerts')}
            badge={
              <Badge tone="success" icon="check" label={t('notifications.settings.allowed')} />
            }
          />
        )}
        <SwitchRow
          className="px-4 py-3"
          label={t('notifications.settings.reminders')}
          description={t('notifications.settings.remindersDescription')}
          value={isGranted && preferences.hasReminderAlerts}
          isDisabled={!isGranted}
          onChange={hasReminderAlerts => dispatch(alertPreferencesChanged({ hasReminderAlerts }))}
        />
        <SwitchRow
          className="px-4 py-3"
          label={t('notifications.settings.activity')}
          description={t('notifications.settings.activityDescription')}
          value={isGranted && preferences.hasActivityAlerts}
          isDisabled={!isGranted}
          onChange={hasActivityAlerts => dispatch(alertPreferencesChanged({ hasActivityAlerts }))}
        />
      </RowGroup>
    </View>
  );
}
