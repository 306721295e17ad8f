import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useMembership } from '../../hooks/useMembership';
import { useSelectedPark } from '../../hooks/useSelectedPark';
import { useSheet } from '../../hooks/useSheet';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';
import { ParkSwitcherSheet } from './ParkSwitcherSheet';

/** A header accessory that names the selected park. Hidden for a member with one park. */
export function ParkSwitcher() {
  const { t } = useTranslation();
  const { parks } = useMembership();
  const name = useSelectedPark()?.name ?? t('common.allParks');
  const sheet = useSheet();
  if (parks.length < 2) {
    return null;
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('common.switchParkFrom', { name })}
        onPress={sheet.open}
        className="min-h-touch max-w-40 shrink justify-center active:opacity-60"
      >
        <View className="flex-row items-center gap-0.5 rounded-full bg-primary-subtle py-1.5 pl-3 pr-1.5">
          <AppText
            variant="label"
            color="primary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="shrink"
          >
            {name}
          </AppText>
          <Icon name="chevron-down" size={18} color="primary" />
        </View>
      </Pressable>
      <ParkSwitcherSheet sheet={sheet} />
    </>
  );
}
