import type { ClosedPeriod, ModuleKey } from '../../api/generatedApi';
import { ClosedPeriodEditScreen } from '../../screens/closedPeriods/ClosedPeriodEditScreen';
import { ClosedPeriodsScreen } from '../../screens/closedPeriods/ClosedPeriodsScreen';
import { ParkSetupScreen } from '../../screens/library/ParkSetupScreen';
import { StarterLibraryScreen } from '../../screens/library/StarterLibraryScreen';
import { StarterPreviewScreen } from '../../screens/library/StarterPreviewScreen';
import { TemplateEditScreen } from '../../screens/templates/TemplateEditScreen';
import { TemplatesScreen } from '../../screens/templates/TemplatesScreen';
import { Stack } from '../stack';

export type ScheduleRoutes = {
  Templates: { parkId: string; moduleKey: ModuleKey };
  /** Edits `templateId`, or creates a template, filled in from `copiedTemplateId` if given. */
  TemplateEdit: {
    parkId: string;
    moduleKey: ModuleKey;
    templateId?: string;
    copiedTemplateId?: string;
    /** For a copy from another park: selects this park's assets of these types. */
    assetTypes?: string[];
  };
  StarterLibrary: { parkId: string; moduleKey?: ModuleKey };
  StarterPreview: { parkId: string; moduleKey: ModuleKey; starterKey: string };
  ParkSetup: { parkId: string };
  ClosedPeriods: { parkId: string };
  ClosedPeriodEdit: { parkId: string; period?: ClosedPeriod };
};

export const scheduleScreens = (
  <>
    <Stack.Screen name="Templates" component={TemplatesScreen} />
    <Stack.Screen name="TemplateEdit" component={TemplateEditScreen} />
    <Stack.Screen name="StarterLibrary" component={StarterLibraryScreen} />
    <Stack.Screen name="StarterPreview" component={StarterPreviewScreen} />
    <Stack.Screen name="ParkSetup" component={ParkSetupScreen} />
    <Stack.Screen name="ClosedPeriods" component={ClosedPeriodsScreen} />
    <Stack.Screen name="ClosedPeriodEdit" component={ClosedPeriodEditScreen} />
  </>
);
