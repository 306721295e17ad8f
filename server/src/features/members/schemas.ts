import { z } from 'zod';
import {
  createPageQuerySchema,
  createPageSchema,
  DEFAULT_PAGE_SIZE,
} from '../../http/pagination.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  searchWordsSchema,
  storedIdSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { roleSchema } from '../auth/actor.js';
import { emailSchema } from '../auth/schemas.js';

const MAX_PARK_COUNT = 1000;

const memberStatusSchema = z.enum(['invited', 'active', 'removed']);

const parkIdsSchema = z
  .array(idSchema)
  .max(MAX_PARK_COUNT)
  .overwrite(parkIds => [...new Set(parkIds)]);

export const memberSchema = z
  .object({
    id: storedIdSchema,
    orgId: storedIdSchema,
    userId: storedIdSchema,
    /** Null once the account is deleted. */
    email: z.string().nullable(),
    displayName: z.string(),
    role: roleSchema,
    parkIds: z.array(storedIdSchema),
    status: memberStatusSchema,
    isWelcomePending: z.boolean(),
    invitedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Member' });

export const memberPageSchema = createPageSchema(memberSchema).extend({
  activeCount: z.number().int().describe('Matching active members on this page and later ones'),
});

const pageQuerySchema = createPageQuerySchema(
  z.object({ status: memberStatusSchema, displayName: createTextSchema('name') }),
);

export const listMembersQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit
    .unwrap()
    .optional()
    .describe(`Defaults to ${DEFAULT_PAGE_SIZE}, or with parkId to the whole team of that park`),
  role: roleSchema.optional(),
  search: searchWordsSchema,
  parkId: idSchema.optional().describe('Keeps the members who can access this park'),
  status: memberStatusSchema
    .optional()
    .describe('Defaults to active, plus invited for an admin who gives no parkId'),
});

export const inviteMemberBodySchema = z.object({
  email: emailSchema,
  displayName: createTextSchema('name').optional(),
  role: roleSchema,
  parkIds: parkIdsSchema.default([]),
});

export const updateMemberBodySchema = z
  .object({
    displayName: createRequiredTextSchema('name'),
    role: roleSchema,
    parkIds: parkIdsSchema,
  })
  .partial();

export type Member = z.input<typeof memberSchema>;
export type ListMembersQuery = z.output<typeof listMembersQuerySchema>;
export type InviteMemberBody = z.output<typeof inviteMemberBodySchema>;
export type UpdateMemberBody = z.output<typeof updateMemberBodySchema>;
