import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useModuleTemplates } from '../../hooks/useModuleTemplates';
import type { ModuleScope } from '../../navigation/DashboardNavigator';
import { joinDetails } from '../../utils/text';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

/** Links a module to its templates, a new check and the library. */
export function ModuleScheduleCard({ parkId, moduleKey }: ModuleScope) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const templates = useModuleTemplates(parkId, moduleKey).data?.items;

  const icon = <IconTile icon="calendar-sync-outline" tone="primary" />;
  const openEditor = () => navigation.navigate('TemplateEdit', { parkId, moduleKey });
  const pausedCount = templates?.filter(template => !template.active).length ?? 0;

  if (templates?.length === 0) {
    return (
      <Card>
        <ListRow
          title={t('templates.card.emptyTitle')}
          subtitle={t('templates.card.emptyMessage')}
          leading={icon}
        />
        <View className="gap-2 px-4 pb-4">
          <Button
            icon="book-open-variant"
            label={t('library.title')}
            onPress={() => navigation.navigate('StarterLibrary', { parkId, moduleKey })}
          />
          <Button
            variant="secondary"
            icon="plus"
            label={t('templates.newCheck')}
            onPress={openEditor}
          />
        </View>
      </Card>
    );
  }

  return (
    <Card className="flex-row items-center gap-1 pr-1">
      <View className="flex-1 border-r border-border">
        <ListRow
          title={t('templates.title')}
          subtitle={joinDetails(
            templates && t('templates.checkCount', { count: templates.length }),
            pausedCount > 0 && t('templates.pausedCount', { count: pausedCount }),
          )}
          leading={icon}
          onPress={() => navigation.navigate('Templates', { parkId, moduleKey })}
        />
      </View>
      <IconButton
        icon="plus"
        color="primary"
        label={t('templates.newCheck')}
        onPress={openEditor}
      />
    </Card>
  );
}
