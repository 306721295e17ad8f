import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMembership } from '../../hooks/useMembership';
import { useSelectedPark } from '../../hooks/useSelectedPark';
import { useSheet } from '../../hooks/useSheet';
import { AppText } from '../common/AppText';
import { BrandStatusBar } from '../common/BrandStatusBar';
import { Icon } from '../common/Icon';
import { MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';
import { NotificationBell } from '../notifications/NotificationBell';
import { ParkSwitcherSheet } from '../parks/ParkSwitcherSheet';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };

/** The navy header. Its title is the park switcher for a member with several parks. */
export function DashboardHeader() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { organisation, parks } = useMembership();
  const name = useSelectedPark()?.name ?? t('common.allParks');
  const sheet = useSheet();
  const title = (
    <AppText role="heading" variant="title" color="on-brand" className="shrink" {...TEXT_PROPS}>
      {name}
    </AppText>
  );

  return (
    <View className="bg-brand" style={{ paddingTop: top }}>
      <BrandStatusBar />
      <View className="w-full max-w-content self-center pl-4 pr-1 pt-3">
        <AppText variant="caption" color="on-brand-muted" className="pr-3" {...TEXT_PROPS}>
          {organisation.name}
        </AppText>
        <View className="-mt-1.5 min-h-touch flex-row items-center justify-between gap-2">
          {parks.length > 1 ? (
            <Pressable
              role="button"
              aria-label={t('common.switchParkFrom', { name })}
              onPress={sheet.open}
              className="min-h-touch shrink flex-row items-center gap-1 active:opacity-60"
            >
              {title}
              <Icon name="chevron-down" size={28} color="on-brand" />
            </Pressable>
          ) : (
            title
          )}
          <NotificationBell color="on-brand" />
        </View>
      </View>
      <ParkSwitcherSheet sheet={sheet} />
    </View>
  );
}
