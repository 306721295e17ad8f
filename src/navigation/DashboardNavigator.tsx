import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ModuleKey } from '../api/generatedApi';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { ModuleGridScreen } from '../screens/modules/ModuleGridScreen';
import { ModuleScreen } from '../screens/modules/ModuleScreen';
import { STACK_OPTIONS } from './stack';

/** One module of one park. */
export type ModuleScope = { parkId: string; moduleKey: ModuleKey };

export type DashboardStackParamList = {
  Dashboard: undefined;
  ModuleGrid: { parkId: string };
  Module: ModuleScope;
};

export type DashboardNavigation = NativeStackNavigationProp<DashboardStackParamList>;

export type DashboardScreenProps<Name extends keyof DashboardStackParamList> =
  NativeStackScreenProps<DashboardStackParamList, Name>;

const DashboardStack = createNativeStackNavigator<DashboardStackParamList>();

export function DashboardNavigator() {
  return (
    <DashboardStack.Navigator screenOptions={STACK_OPTIONS}>
      <DashboardStack.Screen name="Dashboard" component={DashboardScreen} />
      <DashboardStack.Screen name="ModuleGrid" component={ModuleGridScreen} />
      <DashboardStack.Screen name="Module" component={ModuleScreen} />
    </DashboardStack.Navigator>
  );
}
