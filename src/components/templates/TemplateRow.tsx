import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CheckTemplate } from '../../api/generatedApi';
import { describeSchedule } from '../../utils/schedule';
import { formatRelativeDateTime } from '../../utils/time';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

interface TemplateRowProps {
  template: CheckTemplate;
  now: Date;
  onPress(): void;
}

export function TemplateRow({ template, now, onPress }: TemplateRowProps) {
  const { t } = useTranslation();
  const { title, items, recurrence, nextDueAt, assetIds, activeAssetCount } = template;
  const hasBadges = nextDueAt !== null || assetIds.length > 0;
  return (
    <ListRow
      title={title}
      subtitle={
        recurrence === 'on_demand'
          ? t('templates.itemCount', { count: items.length })
          : describeSchedule(template)
      }
      trailing={<Icon name="dots-vertical" />}
      onPress={onPress}
    >
      {hasBadges && (
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          {nextDueAt !== null && (
            <Badge
              tone="primary"
              label={t('templates.list.nextDue', { time: formatRelativeDateTime(nextDueAt, now) })}
            />
          )}
          {activeAssetCount > 0 && <Badge label={t('assets.count', { count: activeAssetCount })} />}
          {activeAssetCount === 0 && assetIds.length > 0 && (
            <Badge tone="warning" icon="alert-outline" label={t('templates.list.noAssets')} />
          )}
        </View>
      )}
    </ListRow>
  );
}
