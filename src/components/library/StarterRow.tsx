import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StarterSummary } from '../../api/generatedApi';
import { describeFrequency } from '../../utils/schedule';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';

interface StarterRowProps {
  parkId: string;
  starter: StarterSummary;
  isAdded?: boolean;
}

export function StarterRow({ parkId, starter, isAdded }: StarterRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { moduleKey, key: starterKey } = starter;
  return (
    <ListRow
      title={starter.title}
      subtitle={starter.summary}
      onPress={() => navigation.navigate('StarterPreview', { parkId, moduleKey, starterKey })}
    >
      <View className="mt-1.5 flex-row flex-wrap gap-1.5">
        <Badge label={describeFrequency(starter)} />
        <Badge label={t('templates.itemCount', { count: starter.itemCount })} />
        {isAdded && <Badge tone="success" icon="check" label={t('library.added')} />}
      </View>
    </ListRow>
  );
}
