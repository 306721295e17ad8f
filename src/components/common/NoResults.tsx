import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface NoResultsProps {
  /** The controls that the list has, which the message names. */
  controls?: 'search' | 'filter' | 'searchAndFilter';
  onClear?(): void;
}

/** The state of a list whose search or filters match nothing. */
export function NoResults({ controls = 'search', onClear }: NoResultsProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="noResults"
      title={t('common.noResults.title')}
      message={t(`common.noResults.messages.${controls}`)}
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
