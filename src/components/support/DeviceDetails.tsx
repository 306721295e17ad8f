import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SupportDevice } from '../../api/generatedApi';
import { AppText } from '../common/AppText';
import { InlineIcon } from '../common/InlineIcon';

interface DeviceDetailsProps {
  device: SupportDevice;
  state: 'toAttach' | 'attached';
}

export function DeviceDetails({ device, state }: DeviceDetailsProps) {
  const { t } = useTranslation();
  return (
    <View className="max-w-full flex-row gap-1.5">
      <InlineIcon name="cellphone" size={17} />
      <AppText variant="caption" color="foreground-muted" className="shrink">
        {t(`support.device.${state}`, { details: t('support.device.details', device) })}
      </AppText>
    </View>
  );
}
