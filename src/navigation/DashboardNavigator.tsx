import type { ModuleKey } from '../api/generatedApi';

export type DashboardStackParamList = {
  Dashboard: undefined;
  ModuleGrid: { parkId: string };
  Module: { parkId: string; moduleKey: ModuleKey };
};

export function DashboardNavigator() {
  return null;
}
