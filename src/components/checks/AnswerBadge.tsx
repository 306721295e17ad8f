import { useTranslation } from 'react-i18next';
import { type AnsweredItem, hasLimits } from '../../utils/answers';
import { Badge } from '../common/Badge';

/** Marks a failed answer, or a reading that is in range. */
export function AnswerBadge({ item, answer, failure }: AnsweredItem) {
  const { t } = useTranslation();
  if (failure) {
    return <Badge tone="danger" icon="alert-circle" label={t(`checks.results.${failure}`)} />;
  }
  if (typeof answer?.value === 'number' && hasLimits(item)) {
    return <Badge tone="success" icon="check" label={t('checks.results.inRange')} />;
  }
  return null;
}
