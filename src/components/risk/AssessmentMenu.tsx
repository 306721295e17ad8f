import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  type RiskAssessment,
  useDeleteRiskAssessmentMutation,
  useDiscardRiskAssessmentDraftMutation,
} from '../../api/generatedApi';
import { useSheet } from '../../hooks/useSheet';
import { showSuccessToast } from '../../utils/toast';
import { ActionMenu } from '../common/ActionMenu';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** A manager's header actions. */
export function AssessmentMenu({ assessment }: { assessment: RiskAssessment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteAssessment] = useDeleteRiskAssessmentMutation();
  const [discardDraftVersion] = useDiscardRiskAssessmentDraftMutation();
  const deleteSheet = useSheet();
  const discardSheet = useSheet();
  const { id, title, status, version, latestVersion, approvedVersion } = assessment;

  function finishDeletion() {
    showSuccessToast(t('risk.delete.done'));
    navigation.goBack();
  }

  return (
    <>
      <ActionMenu
        title={title}
        actions={[
          version === approvedVersion && {
            label: t('risk.detail.export'),
            icon: 'file-export-outline',
            onPress: () =>
              navigation.navigate('RecordExport', {
                recordType: 'riskAssessment',
                recordId: id,
                title,
              }),
          },
          {
            label: t('risk.detail.copy'),
            description: t('risk.detail.copyHint'),
            icon: 'content-copy',
            onPress: () => navigation.navigate('RiskAssessmentEdit', { copySource: assessment }),
          },
          status === 'draft' &&
            approvedVersion !== null && {
              label: t('risk.discard.action'),
              icon: 'undo-variant',
              isDestructive: true,
              onPress: discardSheet.open,
            },
          version === latestVersion && {
            label: t('risk.delete.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        sheet={discardSheet}
        icon="undo-variant"
        title={t('risk.discard.title')}
        message={t('risk.discard.message')}
        confirmLabel={t('risk.discard.action')}
        onConfirm={() => discardDraftVersion({ id }).unwrap()}
        onConfirmed={() => showSuccessToast(t('risk.discard.done'))}
      />
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('risk.delete.title')}
        message={t('risk.delete.message')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={() => deleteAssessment({ id }).unwrap()}
        onConfirmed={finishDeletion}
      />
    </>
  );
}
