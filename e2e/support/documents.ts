import { addCalendarDays, getParkDate } from '../../server/src/utils/time';
import type { TestUser } from './Accounts';
import { samplePdf } from './sampleFiles';

export const getDateInDays = (dayCount: number) =>
  addCalendarDays(getParkDate(new Date()), dayCount);

/** Adds a gas record that has 25 days left. */
export async function createDocument(
  member: TestUser,
  parkId: string,
  { file = samplePdf, ...overrides } = {},
) {
  return member.api.post('/documents', {
    parkId,
    moduleKey: 'gas',
    title: 'Gas record, Lodge 14',
    category: 'certificate',
    fileId: await member.api.uploadFile(parkId, file),
    issuedOn: getDateInDays(-340),
    expiresOn: getDateInDays(25),
    ...overrides,
  });
}
