import { z } from 'zod';
import { createRequiredTextSchema, dateSchema } from '../../http/schemas.js';
import { MAX_ASSET_BATCH_SIZE } from '../assets/schemas.js';
import { checkTemplateSchema } from '../checkTemplates/schemas.js';
import { moduleKeySchema } from '../modules/moduleKeys.js';
import { STARTER_FACILITIES } from './facilities.js';
import { STARTER_TEMPLATES } from './templates/index.js';

const ASSET_COUNT_MESSAGE = `Enter a number from 1 to ${MAX_ASSET_BATCH_SIZE}.`;

export const starterTemplateSchema = checkTemplateSchema
  .pick({
    moduleKey: true,
    title: true,
    items: true,
    recurrence: true,
    recurrenceInterval: true,
    dueTimes: true,
    runsDuringClosedPeriod: true,
  })
  .extend({
    key: z.string(),
    summary: z.string(),
    guidanceTitle: z.string(),
    assetType: z.string().nullable(),
  })
  .meta({ id: 'StarterTemplate' });

export const starterSummarySchema = starterTemplateSchema
  .omit({ items: true, guidanceTitle: true, assetType: true, runsDuringClosedPeriod: true })
  .extend({ itemCount: z.int() })
  .meta({ id: 'StarterSummary' });

export const starterKeysSchema = z.object({ starterKeys: z.array(z.string()) });

export const listStarterTemplatesQuerySchema = z.object({ moduleKey: moduleKeySchema.optional() });

const setupCheckSchema = starterTemplateSchema
  .omit({ items: true, guidanceTitle: true, summary: true, runsDuringClosedPeriod: true })
  .extend({
    startOffsetDays: z.int().describe('Days from the start of the schedule to the first task.'),
    isAdded: z.boolean().describe('True if the park already has a copy.'),
  })
  .meta({ id: 'SetupCheck' });

const setupFacilitySchema = z
  .object({
    key: z.string(),
    label: z.string(),
    description: z.string(),
    moduleKey: moduleKeySchema,
    isPreselected: z.boolean(),
    asset: z
      .object({ countLabel: z.string(), defaultCount: z.int(), existingCount: z.int() })
      .nullable(),
    checks: z.array(setupCheckSchema),
  })
  .meta({ id: 'SetupFacility' });

export const parkSetupSchema = z.object({ facilities: z.array(setupFacilitySchema) });

export const applyParkSetupBodySchema = z.object({
  facilities: z
    .array(
      z.object({
        key: createRequiredTextSchema('facility'),
        assetCount: z
          .int(ASSET_COUNT_MESSAGE)
          .min(1, ASSET_COUNT_MESSAGE)
          .max(MAX_ASSET_BATCH_SIZE, ASSET_COUNT_MESSAGE)
          .optional()
          .describe('The total that the park has, including assets that already exist.'),
      }),
    )
    .min(1, 'Tick at least one thing that the park has.')
    .max(STARTER_FACILITIES.length),
  excludedStarterKeys: z
    .array(createRequiredTextSchema('check'))
    .max(STARTER_TEMPLATES.length)
    .optional(),
  startsOn: dateSchema.optional(),
});

export const parkSetupResultSchema = z
  .object({
    createdTemplateCount: z.int(),
    updatedTemplateCount: z.int(),
    createdAssetCount: z.int(),
  })
  .meta({ id: 'ParkSetupResult' });

export type SetupFacility = z.output<typeof setupFacilitySchema>;
export type ApplyParkSetupBody = z.output<typeof applyParkSetupBodySchema>;
export type ParkSetupResult = z.output<typeof parkSetupResultSchema>;
