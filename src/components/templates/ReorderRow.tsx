import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useScaledLineCount } from '../../hooks/useScaledLineCount';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface ReorderRowProps {
  label: string;
  index: number;
  itemCount: number;
  onMove(fromIndex: number, toIndex: number): void;
}

export function ReorderRow({ label, index, itemCount, onMove }: ReorderRowProps) {
  const { t } = useTranslation();
  const labelLineCount = useScaledLineCount(2);
  return (
    <View className="flex-row items-center py-2 pl-4 pr-1">
      <AppText variant="row" color="foreground-muted" className="min-w-7">
        {index + 1}
      </AppText>
      <AppText variant="row" numberOfLines={labelLineCount} className="flex-1">
        {label}
      </AppText>
      <IconButton
        icon="arrow-up"
        color="primary"
        label={t('templates.items.moveUp', { label })}
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        color="primary"
        label={t('templates.items.moveDown', { label })}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </View>
  );
}
