import { useTranslation } from 'react-i18next';
import type { DocumentFilters } from '../../hooks/useDocumentList';
import { Chip } from '../common/Chip';
import { ChipBar } from '../common/ChipBar';
import { DOCUMENT_CATEGORIES } from './categories';

interface CategoryChipsProps {
  filters: DocumentFilters;
  onChange(filters: DocumentFilters): void;
}

export function CategoryChips({ filters, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipBar>
      <Chip
        label={t('documents.all')}
        isSelected={!filters.category}
        onPress={() => onChange({ ...filters, category: undefined })}
      />
      {DOCUMENT_CATEGORIES.map(category => (
        <Chip
          key={category}
          label={t(`documents.categories.${category}.filter`)}
          isSelected={category === filters.category}
          onPress={() =>
            onChange({ ...filters, category: category === filters.category ? undefined : category })
          }
        />
      ))}
    </ChipBar>
  );
}
