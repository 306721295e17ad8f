import { test as baseTest, expect } from '@playwright/test';
import { Accounts, type TestMember, type TestOrganisation } from './Accounts';
import { Inbox } from './Inbox';
import { waitPastImminentMidnight } from './midnight';
import { Phone } from './Phone';

interface Fixtures extends TestOrganisation {
  midnightGuard: void;
  phone: Phone;
  inbox: Inbox;
  accounts: Accounts;
  organisation: TestOrganisation;
  manager: TestMember;
  staff: TestMember;
}

/** `admin`, `manager`, `staff` and `park` belong to one organisation that is new in each test. */
export const test = baseTest.extend<Fixtures>({
  midnightGuard: [
    async ({}, provide, { timeout }) => provide(await waitPastImminentMidnight(timeout)),
    { auto: true, timeout: 0 },
  ],
  phone: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(new Phone(page));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
  inbox: ({ baseURL }, provide) => provide(new Inbox(String(baseURL))),
  accounts: ({ request, baseURL }, provide) => provide(new Accounts(request, String(baseURL))),
  organisation: async ({ accounts }, provide) => provide(await accounts.createOrganisation()),
  park: ({ organisation }, provide) => provide(organisation.park),
  admin: ({ organisation }, provide) => provide(organisation.admin),
  manager: async ({ accounts, admin, park }, provide) => {
    const parkIds = [park.id];
    await provide(
      await accounts.addMember(admin, { displayName: 'Mark Reid', role: 'manager', parkIds }),
    );
  },
  staff: async ({ accounts, admin, park }, provide) => {
    const parkIds = [park.id];
    await provide(
      await accounts.addMember(admin, { displayName: 'Sam Price', role: 'staff', parkIds }),
    );
  },
});

export { expect };
