import { z } from 'zod';
import { createPageQuerySchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createTextSchema,
  dateSchema,
  idSchema,
  MAX_LONG_TEXT_LENGTH,
  photoIdsSchema,
  searchWordsSchema,
  storedIdSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';

const MIN_DESCRIPTION_LENGTH = 10;

export const incidentTypeSchema = z
  .enum(['injury', 'near_miss', 'property_damage', 'fire', 'environmental'], {
    error: 'Choose the type of incident.',
  })
  .meta({ id: 'IncidentType' });

const severitySchema = z.enum(['low', 'medium', 'high']).meta({ id: 'IncidentSeverity' });

const statusSchema = z.enum(['open', 'investigating', 'closed']).meta({ id: 'IncidentStatus' });

export const incidentSchema = z
  .object({
    id: storedIdSchema,
    parkId: storedIdSchema,
    parkName: z.string(),
    type: incidentTypeSchema,
    occurredAt: timestampSchema,
    location: z.string(),
    description: z.string(),
    people: z.string(),
    severity: severitySchema,
    riddor: z.boolean(),
    isOverSevenDayInjury: z.boolean(),
    riddorDueOn: dateSchema.nullable().describe('Null unless flagged and not yet reported.'),
    riddorReportedOn: dateSchema.nullable(),
    riddorReference: z.string().nullable(),
    actions: z.string(),
    photoIds: z.array(storedIdSchema),
    isRedacted: z.boolean().describe('True if people and photoIds are withheld from the caller.'),
    status: statusSchema,
    closureNote: z.string().nullable(),
    wasEverClosed: z.boolean(),
    reportedBy: storedIdSchema,
    reportedByName: z.string(),
    clientId: storedIdSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'Incident' });

const incidentEventSchema = z
  .object({
    id: z.number(),
    kind: z.enum([...statusSchema.options, 'reopened', 'edited', 'riddor_reported']),
    note: z.string().nullable(),
    actorName: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'IncidentEvent' });

export const incidentDetailSchema = z
  .object({ ...incidentSchema.shape, events: z.array(incidentEventSchema) })
  .meta({ id: 'IncidentDetail' });

/** The fields of the report itself, which its reporter may edit. */
export const reportFieldsSchema = z.object({
  type: incidentTypeSchema,
  occurredAt: timestampInputSchema,
  description: createTextSchema('description', MAX_LONG_TEXT_LENGTH).min(
    MIN_DESCRIPTION_LENGTH,
    `Describe what happened in at least ${MIN_DESCRIPTION_LENGTH} characters.`,
  ),
  location: createTextSchema('location'),
  people: createTextSchema('people involved', MAX_LONG_TEXT_LENGTH),
  severity: severitySchema,
  riddor: z.boolean(),
  actions: createTextSchema('immediate actions', MAX_LONG_TEXT_LENGTH),
  photoIds: photoIdsSchema,
});

export const createIncidentBodySchema = reportFieldsSchema
  .partial({
    location: true,
    people: true,
    severity: true,
    riddor: true,
    actions: true,
    photoIds: true,
  })
  .extend({ parkId: idSchema, clientId: idSchema.optional() })
  .meta({ id: 'CreateIncidentBody' });

export const updateIncidentBodySchema = reportFieldsSchema
  .extend({
    status: statusSchema,
    closureNote: createTextSchema('closure note', MAX_LONG_TEXT_LENGTH).nullable(),
    reopenReason: createTextSchema('reason', MAX_LONG_TEXT_LENGTH),
    isOverSevenDayInjury: z.boolean(),
    riddorReportedOn: dateSchema.nullable(),
    riddorReference: createTextSchema('reference').nullable(),
  })
  .partial()
  .meta({ id: 'UpdateIncidentBody' });

export const listIncidentsQuerySchema = createPageQuerySchema(timestampInputSchema).extend({
  parkId: idSchema.optional(),
  status: statusSchema.optional(),
  /** True selects open and investigating incidents. */
  isOpen: booleanQuerySchema.optional(),
  isParkDeleted: booleanQuerySchema.optional(),
  type: incidentTypeSchema.optional(),
  severity: severitySchema.optional(),
  riddor: booleanQuerySchema.optional(),
  search: searchWordsSchema,
});

export type Incident = z.input<typeof incidentSchema>;
export type IncidentRow = Omit<Incident, 'riddorDueOn' | 'isRedacted'>;
export type IncidentEvent = z.input<typeof incidentEventSchema>;
export type IncidentDetail = z.input<typeof incidentDetailSchema>;
export type CreateIncidentBody = z.output<typeof createIncidentBodySchema>;
export type UpdateIncidentBody = z.output<typeof updateIncidentBodySchema>;
export type ListIncidentsQuery = z.output<typeof listIncidentsQuerySchema>;
