import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type Incident, useDeleteIncidentMutation } from '../../api/generatedApi';
import { useSheet } from '../../hooks/useSheet';
import { useAppDispatch } from '../../store/hooks';
import { removeSentItems } from '../../sync/sentItems';
import { formatDate } from '../../utils/time';
import { showSuccessToast } from '../../utils/toast';
import { ActionMenu } from '../common/ActionMenu';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { useIncidentAccess } from './useIncidentAccess';

export function IncidentMenu({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isManager, canEdit, canDelete } = useIncidentAccess(incident);
  const [deleteIncident] = useDeleteIncidentMutation();
  const deleteSheet = useSheet();
  const { id } = incident;
  const title = `${t(`incidents.types.${incident.type}`)}, ${formatDate(incident.occurredAt)}`;

  return (
    <>
      <ActionMenu
        title={title}
        actions={[
          canEdit && {
            label: t('incidents.form.editTitle'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('IncidentEdit', { incidentId: id }),
          },
          isManager && {
            label: t('incidents.detail.export'),
            icon: 'file-export-outline',
            onPress: () =>
              navigation.navigate('RecordExport', { recordType: 'incident', recordId: id, title }),
          },
          canDelete && {
            label: t('incidents.delete.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('incidents.delete.title')}
        message={t('incidents.delete.message')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={() => deleteIncident({ id }).unwrap()}
        onConfirmed={() => {
          navigation.goBack();
          dispatch(removeSentItems([incident.clientId]));
          showSuccessToast(t('incidents.delete.done'));
        }}
      />
    </>
  );
}
