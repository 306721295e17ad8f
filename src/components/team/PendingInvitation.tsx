import { useTranslation } from 'react-i18next';
import { type Member, useResendInvitationMutation } from '../../api/generatedApi';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDate } from '../../utils/time';
import { showSuccessToast } from '../../utils/toast';
import { Button } from '../common/Button';
import { ConnectionNotice } from '../common/ConnectionNotice';
import { Notice } from '../common/Notice';

export function PendingInvitation({ member: { id, invitedAt } }: { member: Member }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [resendInvitation] = useResendInvitationMutation();
  const resend = useAsyncAction(async () => {
    await resendInvitation({ id }).unwrap();
    showSuccessToast(t('team.invite.resent'));
  });
  return (
    <>
      <Notice
        icon="email-fast-outline"
        title={
          invitedAt ? t('team.detail.invitedTitle', { date: formatDate(invitedAt) }) : undefined
        }
        message={t('team.detail.invited')}
      />
      <ConnectionNotice />
      <Button
        icon="email-sync-outline"
        label={t('team.invite.resend')}
        isBusy={resend.isBusy}
        isDisabled={!isOnline}
        onPress={resend.run}
      />
    </>
  );
}
