import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type TrainingRecord, useDeleteTrainingRecordMutation } from '../../api/generatedApi';
import { useSheet } from '../../hooks/useSheet';
import { showSuccessToast } from '../../utils/toast';
import { ActionMenu } from '../common/ActionMenu';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** A manager's header menu for `record`. */
export function TrainingMenu({ record }: { record: TrainingRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletionSheet = useSheet();
  const [deleteRecord] = useDeleteTrainingRecordMutation();

  function handleDeleted() {
    showSuccessToast(t('training.detail.deleted'));
    navigation.goBack();
  }

  return (
    <>
      <ActionMenu
        title={record.course}
        actions={[
          {
            label: t('training.form.editTitle'),
            icon: 'pencil-outline',
            onPress: () =>
              navigation.navigate('TrainingRecordEdit', { trainingRecordId: record.id }),
          },
          {
            label: t('training.detail.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deletionSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        sheet={deletionSheet}
        title={t('training.detail.deleteTitle')}
        message={t('training.detail.deleteMessage', { name: record.memberName })}
        confirmLabel={t('common.actions.delete')}
        onConfirm={() => deleteRecord({ id: record.id }).unwrap()}
        onConfirmed={handleDeleted}
      />
    </>
  );
}
