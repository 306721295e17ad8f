import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../common/Notice';
import { SwitchField } from '../form/SwitchField';
import type { IncidentValues } from './incidentForm';
import { RiddorGuideLink } from './RiddorGuideLink';

export function RiddorField({ control }: { control: Control<IncidentValues> }) {
  const { t } = useTranslation();
  const isFlagged = useWatch({ control, name: 'riddor' });
  return (
    <View className="gap-2">
      <SwitchField
        control={control}
        name="riddor"
        label={t('incidents.riddor.flag')}
        hint={t('incidents.riddor.flagHint')}
      />
      {isFlagged && <Notice tone="warning" message={t('incidents.riddor.flaggedNotice')} />}
      <RiddorGuideLink />
    </View>
  );
}
