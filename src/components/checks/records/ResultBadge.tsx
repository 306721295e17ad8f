import { useTranslation } from 'react-i18next';
import { Badge } from '../../common/Badge';
import type { LocalRecord } from './localRecords';

export function ResultBadge({ record: { failedCount, answers } }: { record: LocalRecord }) {
  const { t } = useTranslation();
  if (failedCount > 0) {
    const label = t('checks.results.failedCount', { count: failedCount });
    return <Badge tone="danger" icon="alert-circle" label={label} />;
  }
  const label = answers.length > 0 ? t('checks.results.passed') : t('tasks.badges.done');
  return <Badge tone="success" icon="check" label={label} />;
}
