import { addMinutes, subHours } from 'date-fns';
import type { Actor } from '../../src/features/auth/actor.js';
import { updateTicketStatus } from '../../src/features/support/queries.js';
import { addFollowUp, answerTicket, createTicket } from '../../src/features/support/service.js';
import type { SeedContext } from './context.js';

interface Conversation {
  actor: Actor;
  ageHours: number;
  subject: string;
  question: string;
  reply: string;
  /** If given, the user sends it and closes the ticket. */
  closingMessage?: string;
}

const DEVICE = {
  model: 'Pixel 8',
  operatingSystem: 'Android 15',
  appVersion: '1.0.0',
  buildNumber: '1',
};

async function seedConversation(seed: SeedContext, conversation: Conversation): Promise<void> {
  const { actor, ageHours, subject, question, reply, closingMessage } = conversation;
  const createContext = (elapsedMinutes: number) => ({
    ...seed,
    session: { userId: actor.userId, actor },
    now: addMinutes(subHours(seed.now, ageHours), elapsedMinutes),
  });
  const body = { subject, message: question, device: DEVICE };
  const { ticket } = await createTicket(createContext(0), body);
  await answerTicket(createContext(7), ticket, { action: 'reply', body: reply });
  if (closingMessage) {
    await addFollowUp(createContext(10), ticket.id, { body: closingMessage });
    await updateTicketStatus(seed.db, ticket.id, 'closed');
  }
}

export async function seedSupport(context: SeedContext): Promise<void> {
  const { admin, manager, staff } = context.actors;
  const conversations: Conversation[] = [
    {
      actor: admin,
      ageHours: 33 * 24,
      subject: 'Inviting seasonal staff',
      question: 'Our lifeguards come back every Easter. Do I lose their records if I remove them?',
      reply: 'No. Their records keep their name, and inviting them again restores their history.',
      closingMessage: 'That’s just what I needed.',
    },
    {
      actor: manager,
      ageHours: 18 * 24,
      subject: 'Records for an inspector',
      question: 'Environmental Health are visiting on Thursday. Can I print the pool readings?',
      reply: 'Yes. Open More, then Reports, choose the module and dates, and share the PDF.',
      closingMessage: 'Found it, thank you.',
    },
    {
      actor: staff,
      ageHours: 9 * 24,
      subject: 'No signal in the plant room',
      question: 'Will my pool test count as late if it only sends when I get back to reception?',
      reply: 'It counts from the time you signed it off, so a check done on time stays on time.',
      closingMessage: 'Great, thanks.',
    },
    {
      actor: manager,
      ageHours: 2,
      subject: 'Checks over the winter',
      question:
        'We close from November to February. How do I stop the daily pool checks going overdue?',
      reply:
        'Open the park’s settings and add a closed period. Fire and legionella checks can keep running while you’re shut.',
    },
  ];
  for (const conversation of conversations) {
    await seedConversation(context, conversation);
  }
}
