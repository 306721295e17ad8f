import { useTranslation } from 'react-i18next';
import { api, useLeaveOrganisationMutation } from '../../api/generatedApi';
import { useMembership } from '../../hooks/useMembership';
import type { SheetController } from '../../hooks/useSheet';
import { useAppStore } from '../../store/hooks';
import { removeResponses } from '../../store/responseCache';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface LeaveOrganisationSheetProps {
  sheet: SheetController;
  message: string;
}

export function LeaveOrganisationSheet({ sheet, message }: LeaveOrganisationSheetProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { organisation } = useMembership();
  const [leaveOrganisation] = useLeaveOrganisationMutation();

  /** The session continues, so the next organisation must not show this one's saved data. */
  function clearResponses() {
    store.dispatch(removeResponses(Object.keys(store.getState().responses)));
    store.dispatch(api.util.resetApiState());
  }

  return (
    <ConfirmSheet
      sheet={sheet}
      icon="exit-run"
      title={t('team.leave.title', { name: organisation.name })}
      message={message}
      confirmLabel={t('team.leave.confirm')}
      onConfirm={() => leaveOrganisation().unwrap()}
      onConfirmed={clearResponses}
    />
  );
}
