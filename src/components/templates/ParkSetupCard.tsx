import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { api, type ModuleKey } from '../../api/generatedApi';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useMembership';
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

/** Offers park set-up to a manager while the park has no checks. Otherwise renders nothing. */
export function ParkSetupCard({ parkId }: { parkId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useMembership();
  const query = useApiQuery(
    api.endpoints.listCheckTemplates,
    isManager ? { parkId, limit: 1 } : skipToken,
  );
  if (query.data?.items.length !== 0) {
    return null;
  }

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
