import { assetRoutes } from './features/assets/routes.js';
import { auditRoutes } from './features/audit/routes.js';
import { authRoutes } from './features/auth/routes.js';
import { checkRecordRoutes } from './features/checkRecords/routes.js';
import { checkTemplateRoutes } from './features/checkTemplates/routes.js';
import { closedPeriodRoutes } from './features/closedPeriods/routes.js';
import { commentRoutes } from './features/comments/routes.js';
import { dashboardRoutes } from './features/dashboard/routes.js';
import { documentRoutes } from './features/documents/routes.js';
import { exportRoutes } from './features/exports/routes.js';
import { fileRoutes } from './features/files/routes.js';
import { healthRoutes } from './features/health/routes.js';
import { incidentRoutes } from './features/incidents/routes.js';
import { maintenanceJobRoutes } from './features/maintenanceJobs/routes.js';
import { meRoutes } from './features/me/routes.js';
import { memberRoutes } from './features/members/routes.js';
import { moduleRoutes } from './features/modules/routes.js';
import { notificationRoutes } from './features/notifications/routes.js';
import { organisationRoutes } from './features/organisations/routes.js';
import { parkRoutes } from './features/parks/routes.js';
import { reportRoutes } from './features/reports/routes.js';
import { riskAssessmentRoutes } from './features/riskAssessments/routes.js';
import { starterLibraryRoutes } from './features/starterLibrary/routes.js';
import { supportRoutes } from './features/support/routes.js';
import { taskRoutes } from './features/tasks/routes.js';
import { trainingRecordRoutes } from './features/trainingRecords/routes.js';
import type { Route } from './http/route.js';

export const ROUTES: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...meRoutes,
  ...organisationRoutes,
  ...parkRoutes,
  ...memberRoutes,
  ...fileRoutes,
  ...dashboardRoutes,
  ...moduleRoutes,
  ...assetRoutes,
  ...checkTemplateRoutes,
  ...closedPeriodRoutes,
  ...starterLibraryRoutes,
  ...taskRoutes,
  ...checkRecordRoutes,
  ...incidentRoutes,
  ...maintenanceJobRoutes,
  ...commentRoutes,
  ...documentRoutes,
  ...riskAssessmentRoutes,
  ...trainingRecordRoutes,
  ...notificationRoutes,
  ...supportRoutes,
  ...reportRoutes,
  ...exportRoutes,
  ...auditRoutes,
];
