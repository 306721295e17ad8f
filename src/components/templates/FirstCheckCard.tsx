import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ModuleScope } from '../../navigation/DashboardNavigator';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

/** Links a module that has no templates to the library and to a new check. */
export function FirstCheckCard({ parkId, moduleKey }: ModuleScope) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        title={t('templates.card.emptyTitle')}
        subtitle={t('templates.card.emptyMessage')}
        leading={<IconTile icon="calendar-sync-outline" tone="primary" />}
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
          onPress={() => navigation.navigate('TemplateEdit', { parkId, moduleKey })}
        />
      </View>
    </Card>
  );
}
