import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { type ModuleKey, type Park, useUpdateParkMutation } from '../../api/generatedApi';
import { useModuleSummaries } from '../../hooks/useModuleSummaries';
import { useZodForm } from '../../hooks/useZodForm';
import { MODULE_GROUPS, MODULE_KEYS } from '../../utils/modules';
import { showSuccessToast } from '../../utils/toast';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { SwitchRow } from '../common/SwitchRow';
import { FormScreen } from '../form/FormScreen';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';

const schema = z.object({ enabledModules: z.array(z.enum(MODULE_KEYS)) });

export function ModuleSettingsForm({ park }: { park: Park }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summaries = useModuleSummaries(park.id).data;
  const [updatePark] = useUpdateParkMutation();
  const wasEnabled = (moduleKey: ModuleKey) => park.enabledModules.includes(moduleKey);
  const form = useZodForm({
    schema,
    // The value stays in display order, so that undoing a switch leaves the form unchanged.
    defaultValues: { enabledModules: MODULE_KEYS.filter(wasEnabled) },
    async onSubmit(body) {
      await updatePark({ id: park.id, body }).unwrap();
      showSuccessToast(t('modules.settings.saved'));
      navigation.goBack();
    },
  });
  const { field } = useController({ control: form.control, name: 'enabledModules' });
  const isEnabled = (moduleKey: ModuleKey) => field.value.includes(moduleKey);

  function setEnabled(moduleKey: ModuleKey, value: boolean) {
    field.onChange(MODULE_KEYS.filter(key => (key === moduleKey ? value : isEnabled(key))));
  }

  function describeEffect(moduleKey: ModuleKey) {
    if (moduleKey === 'incidents' && !isEnabled(moduleKey)) {
      return t('modules.settings.incidentsNote');
    }
    const schedule = summaries?.find(({ key }) => key === moduleKey)?.schedule;
    if (schedule !== 'recurring' && schedule !== 'closed') {
      return undefined;
    }
    if (wasEnabled(moduleKey)) {
      return t(isEnabled(moduleKey) ? 'modules.settings.scheduled' : 'modules.settings.stopping');
    }
    return t(isEnabled(moduleKey) ? 'modules.settings.restarting' : 'modules.settings.stopped');
  }

  return (
    <FormScreen
      form={form}
      title={t('modules.settings.title')}
      subtitle={park.name}
      submitLabel={t('modules.settings.save')}
      background="background"
    >
      <AppText color="foreground-muted">{t('modules.settings.introduction')}</AppText>
      {MODULE_GROUPS.map(group => (
        <View key={group.key} className="gap-3">
          <SectionHeading title={t(`modules.groups.${group.key}`)} />
          <RowGroup>
            {group.moduleKeys.map(moduleKey => (
              <SwitchRow
                key={moduleKey}
                label={t(`moduleNames.${moduleKey}`)}
                description={describeEffect(moduleKey)}
                leading={<ModuleIllustration moduleKey={moduleKey} size={44} />}
                value={isEnabled(moduleKey)}
                onChange={value => setEnabled(moduleKey, value)}
                className="px-4 py-3"
              />
            ))}
          </RowGroup>
        </View>
      ))}
    </FormScreen>
  );
}
