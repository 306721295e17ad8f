import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ClosedPeriod } from '../../api/generatedApi';
import { joinDetails, preventLineBreaks } from '../../utils/text';
import { countDaysBetween, formatDate } from '../../utils/time';
import { Badge } from '../common/Badge';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function ClosedPeriodRow({ period, today }: { period: ClosedPeriod; today: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { parkId, startsOn, endsOn, note } = period;
  const count = countDaysBetween(startsOn, endsOn) + 1;
  const isPast = endsOn < today;

  return (
    <ListRow
      title={
        count === 1
          ? formatDate(startsOn)
          : t('closedPeriods.range', {
              startsOn: preventLineBreaks(formatDate(startsOn)),
              endsOn: preventLineBreaks(formatDate(endsOn)),
            })
      }
      subtitle={joinDetails(t('common.time.days', { count }), note)}
      leading={<IconTile icon="snowflake" tone={isPast ? 'neutral' : 'primary'} />}
      onPress={() => navigation.navigate('ClosedPeriodEdit', { parkId, period })}
    >
      {!isPast && startsOn <= today && (
        <View className="mt-1 flex-row">
          <Badge tone="warning" label={t('closedPeriods.closedNow')} />
        </View>
      )}
    </ListRow>
  );
}
