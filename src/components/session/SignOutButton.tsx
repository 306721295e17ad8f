import { useTranslation } from 'react-i18next';
import { useDeleteSessionMutation } from '../../api/generatedApi';
import { useSession } from '../../hooks/useSession';
import { useSheet } from '../../hooks/useSheet';
import { useAppSelector } from '../../store/hooks';
import { selectUnsentCount } from '../../sync/selectors';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function SignOutButton() {
  const { t } = useTranslation();
  const { session } = useSession();
  const [deleteSession] = useDeleteSessionMutation();
  const sheet = useSheet();
  const unsentCount = useAppSelector(selectUnsentCount);
  const unsentWarning = unsentCount > 0 && {
    title: t('sync.signOut.title', { count: unsentCount }),
    message: t('sync.signOut.message'),
    confirmLabel: t('sync.signOut.confirm'),
    cancelLabel: t('sync.signOut.cancel'),
  };

  async function signOut() {
    // Not awaited: signing out must work with no signal.
    deleteSession();
    await session?.end('signedOut');
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t('auth.signOut.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        icon="logout"
        title={t('auth.signOut.title')}
        message={t('auth.signOut.message')}
        confirmLabel={t('auth.signOut.action')}
        needsConnection={false}
        onConfirm={signOut}
        {...unsentWarning}
      />
    </>
  );
}
