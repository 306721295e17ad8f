import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { InlineIcon } from '../common/InlineIcon';

/** Says why the adjacent button is disabled while offline. */
export function ConnectionHint() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <InlineIcon name="cloud-off-outline" size={16} color="warning" />
      <AppText variant="caption" color="warning" className="shrink">
        {t('common.offline.actionHint')}
      </AppText>
    </View>
  );
}
