import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CheckTemplate } from '../../api/generatedApi';
import type { ModuleScope } from '../../navigation/DashboardNavigator';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

interface ModuleScheduleCardProps extends ModuleScope {
  /** Undefined until they have loaded. */
  templates: CheckTemplate[] | undefined;
}

/** Links a module to its templates and to a new check. */
export function ModuleScheduleCard({ parkId, moduleKey, templates }: ModuleScheduleCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pausedCount = templates?.filter(template => !template.active).length ?? 0;

  return (
    <Card className="flex-row items-center gap-1 pr-1">
      <View className="flex-1 border-r border-border">
        <ListRow
          title={t('templates.title')}
          subtitle={joinDetails(
            templates && t('templates.checkCount', { count: templates.length }),
            pausedCount > 0 && t('templates.pausedCount', { count: pausedCount }),
          )}
          leading={<IconTile icon="calendar-sync-outline" tone="primary" />}
          onPress={() => navigation.navigate('Templates', { parkId, moduleKey })}
        />
      </View>
      <IconButton
        icon="plus"
        color="primary"
        label={t('templates.newCheck')}
        onPress={() => navigation.navigate('TemplateEdit', { parkId, moduleKey })}
      />
    </Card>
  );
}
