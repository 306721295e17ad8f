import { useTranslation } from 'react-i18next';
import type { DraftController } from '../../sync/draftController';
import { Notice } from '../common/Notice';

/** Shows the server's message while a form corrects a refused item. */
export function RefusalNotice({
  draft,
}: {
  draft: Pick<DraftController<unknown>, 'correctedItem'>;
}) {
  const { t } = useTranslation();
  const refusal = draft.correctedItem?.refusal;
  if (!refusal) {
    return null;
  }
  return <Notice tone="danger" title={t('sync.refusalTitle')} message={refusal.message} />;
}
