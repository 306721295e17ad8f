import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteCheckRecordMutation } from '../../../api/generatedApi';
import { useMembership } from '../../../hooks/useMembership';
import { useSheet } from '../../../hooks/useSheet';
import { useAppDispatch } from '../../../store/hooks';
import { removeSentItems } from '../../../sync/sentItems';
import { showSuccessToast } from '../../../utils/toast';
import { ActionMenu } from '../../common/ActionMenu';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import type { LocalRecord } from './localRecords';

export function RecordMenu({ record }: { record: LocalRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { member, isManager } = useMembership();
  const [deleteCheckRecord] = useDeleteCheckRecordMutation();
  const deleteSheet = useSheet();
  return (
    <>
      <ActionMenu
        title={record.title}
        actions={[
          (isManager || record.completedBy === member.userId) && {
            label: t('records.delete.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('records.delete.title')}
        message={t(record.taskId ? 'records.delete.reopenMessage' : 'records.delete.message')}
        confirmLabel={t('records.delete.action')}
        onConfirm={() => deleteCheckRecord({ id: record.id }).unwrap()}
        onConfirmed={() => {
          showSuccessToast(t('records.delete.done'));
          navigation.goBack();
          dispatch(removeSentItems([record.clientId]));
        }}
      />
    </>
  );
}
