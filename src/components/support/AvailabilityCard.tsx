import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function AvailabilityCard() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-brand p-4">
      <View className="h-11 w-11 items-center justify-center rounded-control bg-brand-raised">
        <Icon name="lifebuoy" size={26} color="on-brand" />
      </View>
      <View className="flex-1">
        <AppText variant="row" color="on-brand">
          {t('support.availability.title')}
        </AppText>
        <AppText variant="caption" color="on-brand-muted">
          {t('support.availability.message')}
        </AppText>
        <AppText variant="caption" color="on-brand-muted">
          {t('support.availability.emergency')}
        </AppText>
      </View>
    </View>
  );
}
