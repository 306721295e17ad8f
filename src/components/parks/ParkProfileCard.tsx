import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Park } from '../../api/generatedApi';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { TextLink } from '../common/TextLink';
import { ParkLandscape } from '../illustrations/ParkLandscape';

export function ParkProfileCard({ park, onEdit }: { park: Park; onEdit?(): void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="bg-brand pt-3">
        <ParkLandscape />
      </View>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <View className="flex-1">
          <AppText variant="heading">{park.name}</AppText>
          <AppText selectable color="foreground-muted">
            {park.postcode}
          </AppText>
        </View>
        {onEdit && <TextLink label={t('common.actions.edit')} onPress={onEdit} />}
      </View>
    </Card>
  );
}
