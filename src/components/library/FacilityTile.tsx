import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { SetupFacility } from '../../api/generatedApi';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { FacilityIllustration } from './FacilityIllustration';

interface FacilityTileProps {
  facility: SetupFacility;
  isSelected: boolean;
  onPress(): void;
}

export function FacilityTile({ facility, isSelected, onPress }: FacilityTileProps) {
  const { t } = useTranslation();
  const count = facility.checks.length;
  const addedCount = facility.checks.filter(check => check.isAdded).length;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityHint={facility.description}
      onPress={() => onPress()}
      className={clsx(
        'grow gap-2 rounded-card border-2 bg-surface p-3 active:opacity-70',
        isSelected ? 'border-primary' : 'border-border',
      )}
    >
      <View className="flex-row items-start justify-between">
        <FacilityIllustration facility={facility} size={52} />
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isSelected ? 'primary' : 'border-input'}
        />
      </View>
      <View>
        <AppText variant="bodyStrong">{facility.label}</AppText>
        <AppText variant="caption" color="foreground-muted">
          {addedCount > 0
            ? t('library.setup.facilities.addedCount', { addedCount, count })
            : t('templates.checkCount', { count })}
        </AppText>
      </View>
    </Pressable>
  );
}
