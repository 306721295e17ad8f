import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { prepareComplianceReport } from './compliance/report.js';
import { prepareIncidentReport } from './incidentReport.js';
import { prepareRiskAssessmentReport } from './riskAssessmentReport.js';
import { reportScopeSchema } from './scope.js';
import { sendReport } from './sendReport.js';

export const reportRoutes = [
  defineRoute({
    method: 'get',
    path: '/reports/compliance',
    operationId: 'getComplianceReport',
    summary:
      'Generate the compliance PDF of a park, module or asset; 422 report_too_large if too long',
    tags: ['Reports'],
    access: 'member',
    query: reportScopeSchema,
    produces: ['application/pdf'],
    async handler(context) {
      await sendReport(context, await prepareComplianceReport(context, context.query));
    },
  }),

  defineRoute({
    method: 'get',
    path: '/reports/incidents/:id',
    operationId: 'getIncidentReport',
    summary: 'Generate the PDF of an incident, with its timeline and photos',
    tags: ['Reports'],
    access: 'member',
    params: idParamsSchema,
    produces: ['application/pdf'],
    async handler(context) {
      const { dependencies, params } = context;
      await sendReport(
        context,
        await prepareIncidentReport(context, dependencies.fileStorage, params.id),
      );
    },
  }),

  defineRoute({
    method: 'get',
    path: '/reports/risk-assessments/:id',
    operationId: 'getRiskAssessmentReport',
    summary: 'Generate the PDF of the approved version of a risk assessment',
    tags: ['Reports'],
    access: 'member',
    params: idParamsSchema,
    produces: ['application/pdf'],
    async handler(context) {
      await sendReport(context, await prepareRiskAssessmentReport(context, context.params.id));
    },
  }),
];
