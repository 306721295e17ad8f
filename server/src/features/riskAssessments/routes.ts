import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { isManager, requireManager, requirePark } from '../auth/access.js';
import { listRiskAssessments } from './list.js';
import { listVersionSummaries } from './queries.js';
import {
  createRiskAssessmentBodySchema,
  getRiskAssessmentQuerySchema,
  listRiskAssessmentsQuerySchema,
  riskAssessmentDetailSchema,
  riskAssessmentPageSchema,
  riskAssessmentSchema,
  updateRiskAssessmentBodySchema,
} from './schemas.js';
import {
  createRiskAssessment,
  deleteRiskAssessment,
  discardDraft,
  editRiskAssessment,
  getVisibleRiskAssessment,
} from './service.js';

export const riskAssessmentRoutes = [
  defineRoute({
    method: 'get',
    path: '/risk-assessments',
    operationId: 'listRiskAssessments',
    summary: 'List risk assessments, the next to be reviewed first',
    tags: ['RiskAssessments'],
    access: 'member',
    query: listRiskAssessmentsQuerySchema,
    response: riskAssessmentPageSchema,
    handler: context => listRiskAssessments(context, context.query),
  }),

  defineRoute({
    method: 'get',
    path: '/risk-assessments/:id',
    operationId: 'getRiskAssessment',
    summary: 'Get one version of a risk assessment, with its version history',
    tags: ['RiskAssessments'],
    access: 'member',
    params: idParamsSchema,
    query: getRiskAssessmentQuerySchema,
    response: riskAssessmentDetailSchema,
    async handler(context) {
      const { db, actor, params, query } = context;
      const assessment = await getVisibleRiskAssessment(context, params.id, query.version);
      return {
        ...assessment,
        versions: await listVersionSummaries(db, params.id, isManager(actor)),
      };
    },
  }),

  defineRoute({
    method: 'post',
    path: '/risk-assessments',
    operationId: 'createRiskAssessment',
    summary: 'Create a risk assessment, as a draft or approved',
    tags: ['RiskAssessments'],
    access: 'member',
    body: createRiskAssessmentBodySchema,
    response: riskAssessmentSchema,
    statuses: [201, 200],
    async handler(context) {
      requirePark(context.actor, context.body.parkId);
      requireManager(context.actor);
      const { assessment, isCreated } = await createRiskAssessment(context, context.body);
      context.response.status(isCreated ? 201 : 200);
      return assessment;
    },
  }),

  defineRoute({
    method: 'patch',
    path: '/risk-assessments/:id',
    operationId: 'updateRiskAssessment',
    summary: 'Edit or approve a risk assessment; editing an approved one starts a draft',
    tags: ['RiskAssessments'],
    access: 'member',
    params: idParamsSchema,
    body: updateRiskAssessmentBodySchema,
    response: riskAssessmentSchema,
    handler: context => editRiskAssessment(context, context.params.id, context.body),
  }),

  defineRoute({
    method: 'delete',
    path: '/risk-assessments/:id/draft',
    operationId: 'discardRiskAssessmentDraft',
    summary: 'Discard a draft and return to the approved version',
    tags: ['RiskAssessments'],
    access: 'member',
    params: idParamsSchema,
    handler: context => discardDraft(context, context.params.id),
  }),

  defineRoute({
    method: 'delete',
    path: '/risk-assessments/:id',
    operationId: 'deleteRiskAssessment',
    summary: 'Delete a risk assessment',
    tags: ['RiskAssessments'],
    access: 'member',
    params: idParamsSchema,
    handler: context => deleteRiskAssessment(context, context.params.id),
  }),
];
