import { useTranslation } from 'react-i18next';
import { useSheet } from '../../../hooks/useSheet';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { Notice } from '../../common/Notice';

interface RestoredDraftNoticeProps {
  onDiscard(): Promise<void>;
  onDiscarded(): void;
}

export function RestoredDraftNotice({ onDiscard, onDiscarded }: RestoredDraftNoticeProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <Notice
        icon="history"
        message={t('checks.form.restored')}
        action={{ label: t('checks.form.restart'), onPress: sheet.open }}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t('checks.form.restartTitle')}
        message={t('checks.form.restartMessage')}
        confirmLabel={t('checks.form.restart')}
        needsConnection={false}
        onConfirm={onDiscard}
        onConfirmed={onDiscarded}
      />
    </>
  );
}
