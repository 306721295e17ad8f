import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { api, useDeleteAccountMutation } from '../../api/generatedApi';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useOptionalMembership } from '../../hooks/useMembership';
import { useSession } from '../../hooks/useSession';
import { useSheet } from '../../hooks/useSheet';
import { useAppDispatch } from '../../store/hooks';
import { eraseOutbox } from '../../sync/cleanUp';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { SignOutButton } from '../session/SignOutButton';
import { LeaveOrganisationSheet } from '../team/LeaveOrganisationSheet';

export function AccountSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { session } = useSession();
  const membership = useOptionalMembership();
  const [deleteAccount] = useDeleteAccountMutation();
  const leaveSheet = useSheet();
  const deleteSheet = useSheet();
  const teamQuery = useApiQuery(
    api.endpoints.listMembers,
    membership?.isAdmin ? { status: 'active', limit: 2 } : skipToken,
  );
  const hasColleagues = teamQuery.data?.items.some(({ id }) => id !== membership?.member.id);
  // hasColleagues is undefined until the member list has loaded.
  const isSoleMember = hasColleagues === false;

  async function eraseAccount() {
    await deleteAccount().unwrap();
    await dispatch(eraseOutbox());
  }

  function addClosureWarning(message: string): string {
    const warningKey = isSoleMember ? 'settings.closureWarning' : 'settings.possibleClosureWarning';
    return membership?.isAdmin && !hasColleagues
      ? `${t(warningKey, { name: membership.organisation.name })}\n\n${message}`
      : message;
  }

  return (
    <>
      <SectionHeading title={t('settings.sections.account')} />
      <View>
        <RowGroup>
          {membership && (
            <ListRow
              title={t('settings.leave.action')}
              subtitle={t('settings.leave.hint')}
              leading={<IconTile icon="exit-run" tone="warning" />}
              onPress={leaveSheet.open}
            />
          )}
          <ListRow
            title={t('settings.deleteAccount.action')}
            subtitle={t('settings.deleteAccount.hint')}
            leading={<IconTile icon="trash-can-outline" tone="danger" />}
            onPress={deleteSheet.open}
          />
        </RowGroup>
        {membership && (
          <LeaveOrganisationSheet
            sheet={leaveSheet}
            message={addClosureWarning(t('settings.leave.message'))}
            closesOrganisation={isSoleMember}
          />
        )}
        <ConfirmSheet
          sheet={deleteSheet}
          title={t('settings.deleteAccount.title')}
          message={addClosureWarning(t('settings.deleteAccount.message'))}
          confirmLabel={t('settings.deleteAccount.confirm')}
          onConfirm={eraseAccount}
          onConfirmed={() => session?.end('signedOut')}
        />
      </View>
      <SignOutButton />
    </>
  );
}
