import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../http/pagination.js';
import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  searchWordsSchema,
  storedIdSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { hazardInputSchema, hazardSchema } from './hazards.js';

const MAX_HAZARD_COUNT = 100;
const MAX_VERSION = 1_000_000;

const statusSchema = z.enum(['draft', 'approved']);

/** One version of an assessment. */
export const riskAssessmentSchema = z
  .object({
    id: storedIdSchema,
    parkId: storedIdSchema,
    title: z.string(),
    hazards: z.array(hazardSchema),
    status: statusSchema,
    reviewOn: dateSchema.nullable(),
    approvedBy: storedIdSchema.nullable(),
    approvedByName: z.string().nullable(),
    approvedAt: timestampSchema.nullable(),
    updatedByName: z.string(),
    updatedAt: timestampSchema,
    version: z.int(),
    latestVersion: z.int(),
    approvedVersion: z.int().nullable(),
    /** The review date of `approvedVersion`, which a draft does not postpone. */
    approvedReviewOn: dateSchema.nullable(),
  })
  .meta({ id: 'RiskAssessment' });

const versionSummarySchema = z
  .object(riskAssessmentSchema.shape)
  .pick({ version: true, status: true, updatedByName: true, updatedAt: true });

export const riskAssessmentDetailSchema = z
  .object({ ...riskAssessmentSchema.shape, versions: z.array(versionSummarySchema) })
  .meta({ id: 'RiskAssessmentDetail' });

const summarySchema = z
  .object(riskAssessmentSchema.shape)
  .omit({ hazards: true })
  .extend({
    hazardCount: z.int(),
    highestScore: z.int().nullable().describe('Null if there are no hazards.'),
    highestResidual: z.int().nullable().describe('Null if there are no hazards.'),
  })
  .meta({ id: 'RiskAssessmentSummary' });

const countsSchema = z.object({
  overdueCount: z.int(),
  dueSoonCount: z.int(),
  draftCount: z.int(),
});

export const riskAssessmentPageSchema = createPageSchema(summarySchema).extend({
  counts: countsSchema.describe('Covers the parks, whatever the other filters are'),
});

export const listRiskAssessmentsQuerySchema = createPageQuerySchema(dateSchema).extend({
  parkId: idSchema.optional(),
  status: statusSchema.optional(),
  reviewStatus: z.enum(['overdue', 'due_soon']).optional(),
  search: searchWordsSchema,
});

export const getRiskAssessmentQuerySchema = z.object({
  version: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_VERSION)
    .optional()
    .describe('Defaults to the latest version for managers and the approved one for staff'),
});

export const updateRiskAssessmentBodySchema = z
  .object({
    title: createRequiredTextSchema('title'),
    hazards: z
      .array(hazardInputSchema)
      .max(MAX_HAZARD_COUNT, `Add up to ${MAX_HAZARD_COUNT} hazards.`),
    status: statusSchema,
    reviewOn: dateSchema.nullable(),
  })
  .partial();

export const createRiskAssessmentBodySchema = updateRiskAssessmentBodySchema.extend({
  clientId: idSchema.optional(),
  parkId: idSchema,
  title: createRequiredTextSchema('title'),
});

export type RiskAssessment = z.input<typeof riskAssessmentSchema>;
export type RiskAssessmentSummary = z.input<typeof summarySchema>;
export type RiskAssessmentCounts = z.input<typeof countsSchema>;
export type VersionSummary = z.input<typeof versionSummarySchema>;
export type ListRiskAssessmentsQuery = z.output<typeof listRiskAssessmentsQuerySchema>;
export type CreateRiskAssessmentBody = z.output<typeof createRiskAssessmentBodySchema>;
export type UpdateRiskAssessmentBody = z.output<typeof updateRiskAssessmentBodySchema>;
