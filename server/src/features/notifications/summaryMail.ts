import type { Database } from '../../db/query.js';
import type { MailBlock, MailMessage } from '../../mail/message.js';
import { enqueueMail } from '../../mail/queue.js';
import { formatCalendarDate, formatParkTime, getParkDate } from '../../utils/time.js';
import { listExpiringRecords } from './expiryQueries.js';
import { describeExpiry, FIRST_REMINDER_DAYS } from './expiryReminders.js';
import {
  claimSummaryRun,
  countOverdueTasksByTitle,
  listSummaryRecipients,
} from './summaryQueries.js';

const SEND_TIME = '07:00';
const MAX_LIST_LENGTH = 8;

interface SummaryLine {
  parkId: string | null;
  text: string;
}

async function listOverdueLines(db: Database, now: Date): Promise<SummaryLine[]> {
  const counts = await countOverdueTasksByTitle(db, now);
  return counts.map(({ parkId, title, taskCount, firstDueOn }) => ({
    parkId,
    text: `${title}${taskCount > 1 ? ` (${taskCount})` : ''}, since ${formatCalendarDate(firstDueOn)}`,
  }));
}

async function listExpiryLines(db: Database, today: string): Promise<SummaryLine[]> {
  const records = await listExpiringRecords(db, { today, maxDayCount: FIRST_REMINDER_DAYS });
  return records.map(record => ({
    parkId: record.parkId,
    text: describeExpiry(record) + (record.holderName ? ` (${record.holderName})` : ''),
  }));
}

function buildListBlocks(title: string, lines: SummaryLine[], parkId: string): MailBlock[] {
  const texts = lines.filter(line => line.parkId === parkId).map(line => line.text);
  const items = texts.slice(0, MAX_LIST_LENGTH);
  if (texts.length > items.length) {
    items.push(`and ${texts.length - items.length} more`);
  }
  return items.length > 0 ? [{ kind: 'list', title, items }] : [];
}

function buildSummaryMail(email: string, parkBlocks: MailBlock[], now: Date): MailMessage {
  return {
    to: email,
    subject: `Overdue and expiring: ${formatParkTime(now, 'EEEE d MMMM')}`,
    heading: 'What needs your attention today',
    blocks: [
      ...parkBlocks,
      {
        kind: 'note',
        text: 'We send this only when something is overdue or expiring. You can switch it off in Pitchwarden, under More, then Settings.',
      },
    ],
  };
}

/** Call in a transaction. Does nothing before SEND_TIME, or if today's e-mails are already queued. */
export async function enqueueSummaryMails(db: Database, now: Date): Promise<void> {
  const today = getParkDate(now);
  if (formatParkTime(now, 'HH:mm') < SEND_TIME || !(await claimSummaryRun(db, today))) {
    return;
  }
  const overdueLines = await listOverdueLines(db, now);
  const expiryLines = await listExpiryLines(db, today);

  for (const { email, parks } of await listSummaryRecipients(db)) {
    const parkBlocks = parks.flatMap((park): MailBlock[] => {
      const lists = [
        ...buildListBlocks('Overdue checks', overdueLines, park.id),
        ...buildListBlocks('To renew or review', expiryLines, park.id),
      ];
      return lists.length > 0 ? [{ kind: 'subheading', text: park.name }, ...lists] : [];
    });
    if (parkBlocks.length > 0) {
      await enqueueMail(db, buildSummaryMail(email, parkBlocks, now));
    }
  }
}
