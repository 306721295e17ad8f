import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../api/generatedApi';
import { groupBy } from '../../utils/collections';
import { Chip } from '../common/Chip';

interface AssetTypeChipsProps {
  assets: Asset[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

/** Selects or clears every asset of a type in one tap. Types with one asset get no chip. */
export function AssetTypeChips({ assets, selectedIds, onChange }: AssetTypeChipsProps) {
  const { t } = useTranslation();
  const groups = groupBy(assets, asset => asset.type).filter(([, group]) => group.length > 1);
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {groups.map(([type, group]) => {
        const ids = group.map(asset => asset.id);
        const otherIds = selectedIds.filter(id => !ids.includes(id));
        const isSelected = selectedIds.length - otherIds.length === ids.length;
        return (
          <Chip
            key={type}
            label={t('templates.editor.allOfType', { type, count: ids.length })}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? otherIds : [...otherIds, ...ids])}
          />
        );
      })}
    </View>
  );
}
