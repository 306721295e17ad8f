import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** The state of a list whose search or filters match nothing. */
export function NoResults({ onClear }: { onClear?(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="noResults"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
      action={
        onClear && {
          label: t('common.actions.showAll'),
          variant: 'secondary',
          onPress: onClear,
        }
      }
    />
  );
}
