import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ModuleKey } from '../../api/generatedApi';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';

const ILLUSTRATED_MODULE_KEYS: ModuleKey[] = [
  'pool_hottub',
  'fire',
  'playground',
  'gas',
  'food_hygiene',
];

/** Offers park set-up to a manager whose park has no checks. */
export function ParkSetupCard({ parkId }: { parkId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row gap-2">
        {ILLUSTRATED_MODULE_KEYS.map(moduleKey => (
          <ModuleIllustration key={moduleKey} moduleKey={moduleKey} size={44} />
        ))}
      </View>
      <View className="gap-0.5">
        <AppText role="heading" variant="heading">
          {t('library.setup.cardTitle')}
        </AppText>
        <AppText color="foreground-muted">{t('library.setup.cardMessage')}</AppText>
      </View>
      <Button
        label={t('library.setup.title')}
        onPress={() => navigation.navigate('ParkSetup', { parkId })}
      />
    </Card>
  );
}
