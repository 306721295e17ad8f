import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../components/common/Icon';
import { TodayScreen } from '../screens/checks/TodayScreen';
import { IncidentsScreen } from '../screens/incidents/IncidentsScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { useColors } from '../theme/colors';
import { MIN_REGULAR_WIDTH } from '../theme/layout';
import { DashboardNavigator } from './DashboardNavigator';
import { MoreNavigator } from './MoreNavigator';
import { TabIcon } from './TabIcon';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 62;

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <TabIcon name={focused ? focusedIcon : icon} isFocused={focused} />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors['foreground-muted'],
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: 'Figtree-SemiBold',
          fontWeight: 'normal',
          fontSize: isNarrow ? 10.5 : 12,
          lineHeight: 16,
        },
        tabBarIconStyle: { marginTop: 4 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen
        name="DashboardTab"
        component={DashboardNavigator}
        options={createTabOptions(
          t('common.tabs.dashboard'),
          'view-dashboard-outline',
          'view-dashboard',
        )}
      />
      <Tabs.Screen
        name="Today"
        component={TodayScreen}
        options={createTabOptions(
          t('common.tabs.today'),
          'clipboard-check-outline',
          'clipboard-check',
        )}
      />
      <Tabs.Screen
        name="Incidents"
        component={IncidentsScreen}
        options={createTabOptions(t('common.tabs.incidents'), 'alert-outline', 'alert')}
      />
      <Tabs.Screen
        name="Jobs"
        component={JobsScreen}
        options={createTabOptions(t('common.tabs.jobs'), 'wrench-outline', 'wrench')}
      />
      <Tabs.Screen
        name="MoreTab"
        component={MoreNavigator}
        options={createTabOptions(
          t('common.tabs.more'),
          'dots-horizontal-circle-outline',
          'dots-horizontal-circle',
        )}
      />
    </Tabs.Navigator>
  );
}
