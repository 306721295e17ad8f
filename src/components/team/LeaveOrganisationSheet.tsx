import { useTranslation } from 'react-i18next';
import { useLeaveOrganisationMutation } from '../../api/generatedApi';
import { useMembership } from '../../hooks/useMembership';
import type { SheetController } from '../../hooks/useSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface LeaveOrganisationSheetProps {
  sheet: SheetController;
  message: string;
  closesOrganisation?: boolean;
}

export function LeaveOrganisationSheet({
  sheet,
  message,
  closesOrganisation = false,
}: LeaveOrganisationSheetProps) {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const [leaveOrganisation] = useLeaveOrganisationMutation();

  return (
    <ConfirmSheet
      sheet={sheet}
      icon="exit-run"
      title={t('team.leave.title', { name: organisation.name })}
      message={message}
      confirmLabel={t(closesOrganisation ? 'team.leave.confirmClosure' : 'team.leave.confirm')}
      onConfirm={() => leaveOrganisation().unwrap()}
    />
  );
}
