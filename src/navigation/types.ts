import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DashboardStackParamList } from './DashboardNavigator';
import type { AssetRoutes } from './groups/assetScreens';
import type { CheckRoutes } from './groups/checkScreens';
import type { ComplianceRoutes } from './groups/complianceScreens';
import type { DocumentRoutes } from './groups/documentScreens';
import type { IncidentRoutes } from './groups/incidentScreens';
import type { JobRoutes } from './groups/jobScreens';
import type { NotificationRoutes } from './groups/notificationScreens';
import type { ParkRoutes } from './groups/parkScreens';
import type { ReportRoutes } from './groups/reportScreens';
import type { RiskRoutes } from './groups/riskScreens';
import type { ScheduleRoutes } from './groups/scheduleScreens';
import type { SettingsRoutes } from './groups/settingsScreens';
import type { SupportRoutes } from './groups/supportScreens';
import type { SyncRoutes } from './groups/syncScreens';
import type { TeamRoutes } from './groups/teamScreens';
import type { TrainingRoutes } from './groups/trainingScreens';

export type AuthStackParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
};

export type TabParamList = {
  DashboardTab: NavigatorScreenParams<DashboardStackParamList> | undefined;
  Today: undefined;
  Incidents: undefined;
  Jobs: undefined;
  MoreTab: undefined;
};

export type MainStackParamList = {
  CreateOrganisation: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  More: undefined;
} & AssetRoutes &
  CheckRoutes &
  ComplianceRoutes &
  DocumentRoutes &
  IncidentRoutes &
  JobRoutes &
  NotificationRoutes &
  ParkRoutes &
  ReportRoutes &
  RiskRoutes &
  ScheduleRoutes &
  SettingsRoutes &
  SupportRoutes &
  SyncRoutes &
  TeamRoutes &
  TrainingRoutes;

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;

export type ScreenProps<Name extends keyof MainStackParamList> = NativeStackScreenProps<
  MainStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainStackParamList {}
  }
}
