import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContentMargin } from '../../hooks/useContentMargin';
import type { ModuleScope } from '../../navigation/DashboardNavigator';
import { getSuggestedAssetTypes } from '../../utils/assets';
import { ModuleAssetsTab } from '../assets/ModuleAssetsTab';
import { ModuleRecordsTab } from '../checks/ModuleRecordsTab';
import { ModuleDocumentsTab } from '../documents/ModuleDocumentsTab';
import { SyncBanner } from '../sync/SyncBanner';
import { ModuleTabLabel } from './ModuleTabLabel';

// The prefix keeps a tab from capturing navigation to the stack's route of the same name.
type ModuleTabName = 'ModuleTasks' | 'ModuleRecords' | 'ModuleDocuments' | 'ModuleAssets';

const Tabs = createBottomTabNavigator<Record<ModuleTabName, undefined>>();

const SCREEN_OPTIONS: BottomTabNavigationOptions = {
  headerShown: false,
  tabBarPosition: 'top',
  tabBarLabelPosition: 'below-icon',
  tabBarIconStyle: { display: 'none' },
  tabBarLabel: ({ children, focused }) => <ModuleTabLabel label={children} isFocused={focused} />,
};

/** The header above the tab bar already clears the status bar. */
const SAFE_AREA_INSETS = { top: 0, bottom: 0 };

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <BottomTabBar {...props} />
      <SyncBanner />
    </>
  );
}

interface ModuleTabsProps extends ModuleScope {
  tasksTab: ReactNode;
}

export function ModuleTabs({ tasksTab, ...scope }: ModuleTabsProps) {
  const { t } = useTranslation();
  const tabBarStyle = { height: 49, elevation: 0, paddingHorizontal: useContentMargin() };
  return (
    <Tabs.Navigator
      backBehavior="none"
      safeAreaInsets={SAFE_AREA_INSETS}
      screenOptions={{ ...SCREEN_OPTIONS, tabBarStyle }}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="ModuleTasks" options={{ title: t('modules.tabs.tasks') }}>
        {() => tasksTab}
      </Tabs.Screen>
      <Tabs.Screen name="ModuleRecords" options={{ title: t('modules.tabs.records') }}>
        {() => <ModuleRecordsTab {...scope} />}
      </Tabs.Screen>
      <Tabs.Screen name="ModuleDocuments" options={{ title: t('modules.tabs.documents') }}>
        {() => <ModuleDocumentsTab {...scope} />}
      </Tabs.Screen>
      {getSuggestedAssetTypes(scope.moduleKey).length > 0 && (
        <Tabs.Screen name="ModuleAssets" options={{ title: t('modules.tabs.assets') }}>
          {() => <ModuleAssetsTab {...scope} />}
        </Tabs.Screen>
      )}
    </Tabs.Navigator>
  );
}
