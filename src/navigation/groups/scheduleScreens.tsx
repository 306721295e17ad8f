import type { ModuleKey } from '../../api/generatedApi';

export type ScheduleRoutes = {
  Templates: { parkId: string; moduleKey: ModuleKey };
  TemplateEdit: { parkId: string; moduleKey: ModuleKey; templateId?: string };
  StarterLibrary: { parkId: string; moduleKey?: ModuleKey };
  ParkSetup: { parkId: string };
  ClosedPeriods: { parkId: string };
};

export const scheduleScreens = <></>;
