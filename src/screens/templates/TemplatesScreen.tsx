import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckTemplate } from '../../api/generatedApi';
import { EmptyState } from '../../components/common/EmptyState';
import { FloatingButton } from '../../components/common/FloatingButton';
import { GroupedList } from '../../components/common/GroupedList';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ModuleIllustration } from '../../components/illustrations/ModuleIllustration';
import { ScheduleLinks } from '../../components/templates/ScheduleLinks';
import { TemplateActions } from '../../components/templates/TemplateActions';
import { TemplateListSkeleton } from '../../components/templates/TemplateListSkeleton';
import { TemplateRow } from '../../components/templates/TemplateRow';
import { useModuleSubtitle } from '../../hooks/useModuleSubtitle';
import { useModuleTemplates } from '../../hooks/useModuleTemplates';
import { useNow } from '../../hooks/useNow';
import { useSheet } from '../../hooks/useSheet';
import type { ScreenProps } from '../../navigation/types';

const SECTION_KEYS = ['scheduled', 'onDemand', 'paused'] as const;

function getSectionKey(template: CheckTemplate) {
  if (!template.active) {
    return 'paused';
  }
  return template.recurrence === 'on_demand' ? 'onDemand' : 'scheduled';
}

export function TemplatesScreen({ navigation, route }: ScreenProps<'Templates'>) {
  const { parkId, moduleKey } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const subtitle = useModuleSubtitle(route.params);
  const query = useModuleTemplates(parkId, moduleKey);
  const actionSheet = useSheet();
  const [selectedTemplate, setSelectedTemplate] = useState<CheckTemplate>();

  function openActions(template: CheckTemplate) {
    setSelectedTemplate(template);
    actionSheet.open();
  }

  const header = (
    <ScreenHeader
      title={t('templates.title')}
      subtitle={subtitle}
      accessory={<ModuleIllustration moduleKey={moduleKey} size={44} />}
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<TemplateListSkeleton />}>
        {({ items }) => (
          <GroupedList
            query={query}
            sections={SECTION_KEYS.map(key => ({
              key,
              heading: { title: t(`templates.list.${key}`) },
              items: items.filter(template => getSectionKey(template) === key),
            }))}
            renderItem={template => (
              <TemplateRow template={template} now={now} onPress={() => openActions(template)} />
            )}
            empty={
              <EmptyState
                illustration="checks"
                title={t('templates.list.emptyTitle')}
                message={t('templates.list.emptyMessage')}
              />
            }
            footer={<ScheduleLinks parkId={parkId} moduleKey={moduleKey} />}
            hasFloatingButton
          />
        )}
      </QueryView>
      {selectedTemplate && <TemplateActions sheet={actionSheet} template={selectedTemplate} />}
      <FloatingButton
        icon="plus"
        label={t('templates.newCheck')}
        onPress={() => navigation.navigate('TemplateEdit', { parkId, moduleKey })}
      />
    </Screen>
  );
}
