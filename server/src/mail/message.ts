import { z } from 'zod';

const mailBlockSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['paragraph', 'subheading', 'quote', 'code', 'note']),
    text: z.string(),
  }),
  z.object({ kind: z.literal('list'), title: z.string().optional(), items: z.array(z.string()) }),
  z.object({ kind: z.literal('button'), text: z.string(), url: z.string() }),
]);

/** Plain text throughout; the renderer escapes it. */
export const mailMessageSchema = z.object({
  to: z.string(),
  subject: z.string(),
  heading: z.string(),
  blocks: z.array(mailBlockSchema),
});

export type MailBlock = z.output<typeof mailBlockSchema>;
export type MailMessage = z.output<typeof mailMessageSchema>;
