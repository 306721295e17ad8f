import { createMoreNavigation } from '../support/buttons';
import { buildRequestScenes, defineScenes } from '../support/scenes';

const openTeam = (...buttonNames) => createMoreNavigation(/^Team/, ...buttonNames);

defineScenes('team', [
  { name: 'list', role: 'admin', navigate: openTeam() },
  { name: 'alone', role: 'emptyOrganisation', navigate: openTeam() },
  { name: 'offline', role: 'staff', navigate: openTeam(), isOffline: true },
  ...buildRequestScenes('/members', { role: 'admin', navigate: openTeam() }),
  {
    name: 'partly-saved',
    role: 'admin',
    // The first page has four members, and the second never loads.
    prepare: ({ page }) =>
      page.route('**/api/members*', async route => {
        if (route.request().url().includes('cursor')) {
          return route.abort();
        }
        const json = await (await route.fetch()).json();
        return route.fulfill({
          json: { ...json, items: json.items.slice(0, 4), nextCursor: 'next' },
        });
      }),
    navigate: openTeam(),
    isOffline: true,
  },
  { name: 'invite', role: 'admin', navigate: openTeam('Invite') },
  { name: 'member', role: 'admin', navigate: openTeam(/^Dylan/) },
  { name: 'member-edit', role: 'admin', navigate: openTeam(/^Dylan/, 'Change') },
  { name: 'member-remove', role: 'admin', navigate: openTeam(/^Dylan/, 'Remove from team') },
  { name: 'member-invited', role: 'admin', navigate: openTeam(/^Kofi/) },
  {
    name: 'member-removed',
    role: 'admin',
    async navigate({ page }) {
      await openTeam()({ page });
      await page.getByRole('checkbox', { name: 'Removed' }).click();
      await page.getByRole('button', { name: /^Megan/ }).click();
    },
  },
  {
    name: 'welcome',
    role: 'emptyOrganisation',
    async navigate({ phone, accounts, user }) {
      const { parkIds } = (await user.api.get('/me')).member;
      await phone.openApp(
        await accounts.addMember(user, { displayName: 'Sam Price', role: 'staff', parkIds }),
      );
    },
  },
]);
