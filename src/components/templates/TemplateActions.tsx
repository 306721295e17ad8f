import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  type CheckTemplate,
  useDeleteCheckTemplateMutation,
  useUpdateCheckTemplateMutation,
} from '../../api/generatedApi';
import { useAssets } from '../../hooks/useAssets';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMembership } from '../../hooks/useMembership';
import { type SheetController, useSheet } from '../../hooks/useSheet';
import { showSuccessToast } from '../../utils/toast';
import { ActionSheet } from '../common/ActionSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { SelectSheet } from '../common/SelectSheet';
import { toParkOption } from '../parks/parkOptions';

interface TemplateActionsProps {
  sheet: SheetController;
  template: CheckTemplate;
}

/** The action sheet of `template`, with the sheets that its actions open. */
export function TemplateActions({ sheet, template }: TemplateActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { parks } = useMembership();
  const isOnline = useIsOnline();
  const parkSheet = useSheet();
  const deleteSheet = useSheet();
  const [updateTemplate] = useUpdateCheckTemplateMutation();
  const [deleteTemplate] = useDeleteCheckTemplateMutation();
  const { id, parkId, moduleKey, title, active } = template;
  const assets = useAssets(parkId, moduleKey).data ?? [];
  const otherParks = parks.filter(
    park => park.id !== parkId && park.enabledModules.includes(moduleKey),
  );
  const toggleName = active ? 'pause' : 'resume';

  const { run: toggleActive } = useAsyncAction(async () => {
    await updateTemplate({ id, body: { active: !active } }).unwrap();
    showSuccessToast(t(active ? 'templates.actions.paused' : 'templates.actions.resumed'));
  });

  function openCopy(targetParkId: string) {
    const checkedAssets = assets.filter(asset => template.assetIds.includes(asset.id));
    navigation.navigate('TemplateEdit', {
      parkId: targetParkId,
      moduleKey,
      copiedTemplateId: id,
      assetTypes: [...new Set(checkedAssets.map(asset => asset.type))],
    });
  }

  return (
    <>
      <ActionSheet
        sheet={sheet}
        title={title}
        actions={[
          {
            label: t('templates.actions.edit'),
            icon: 'pencil-outline',
            onPress: () =>
              navigation.navigate('TemplateEdit', { parkId, moduleKey, templateId: id }),
          },
          {
            label: t(`templates.actions.${toggleName}`),
            description: t(
              isOnline ? `templates.actions.${toggleName}Hint` : 'common.offline.needsConnection',
            ),
            icon: active ? 'pause' : 'play',
            onPress: toggleActive,
          },
          {
            label: t('templates.actions.duplicate'),
            icon: 'content-copy',
            onPress: () => openCopy(parkId),
          },
          otherParks.length > 0 && {
            label: t('templates.actions.copyToPark'),
            icon: 'map-marker-right-outline',
            onPress: parkSheet.open,
          },
          {
            label: t('templates.actions.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <SelectSheet
        sheet={parkSheet}
        title={t('templates.actions.copyToPark')}
        options={otherParks.map(toParkOption)}
        value={parkId}
        onSelect={targetParkId => parkSheet.closeThen(() => openCopy(targetParkId))}
      />
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('templates.actions.deleteTitle', { title })}
        message={t('templates.actions.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={() => deleteTemplate({ id }).unwrap()}
        onConfirmed={() => showSuccessToast(t('templates.actions.deleted'))}
      />
    </>
  );
}
