import { useTranslation } from 'react-i18next';
import type { DraftController } from '../../hooks/useDraft';
import { useSheet } from '../../hooks/useSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';

interface DraftNoticeProps {
  draft: DraftController<unknown>;
  /** Called once the draft is discarded; the caller must mount a new form. */
  onRestart(): void;
}

/** Says why a form is already filled in: it corrects a refused item, or resumes a draft. */
export function DraftNotice({ draft, onRestart }: DraftNoticeProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const refusal = draft.correctedItem?.refusal;

  if (refusal) {
    return <Notice tone="danger" title={t('sync.refusalTitle')} message={refusal.message} />;
  }
  if (draft.initialValues === undefined) {
    return null;
  }
  return (
    <>
      <Notice
        icon="history"
        message={t('common.draft.restored')}
        action={{ label: t('common.draft.restart'), onPress: sheet.open }}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t('common.draft.restartTitle')}
        message={t('common.draft.restartMessage')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        needsConnection={false}
        onConfirm={draft.discard}
        onConfirmed={onRestart}
      />
    </>
  );
}
