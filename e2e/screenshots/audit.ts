import { createMoreNavigation } from '../support/buttons';
import { buildRequestScenes, defineScenes } from '../support/scenes';

const openLog = createMoreNavigation(/^Audit log/);
const openPeople = createMoreNavigation(/^Audit log/, 'Person');

defineScenes('audit', [
  { name: 'list', role: 'admin', navigate: openLog },
  { name: 'people', role: 'admin', navigate: openPeople },
  {
    name: 'people-error',
    role: 'admin',
    prepare: ({ phone }) => phone.failRequests('/audit-actors'),
    navigate: openPeople,
  },
  {
    name: 'no-results',
    role: 'emptyOrganisation',
    async navigate({ page }) {
      await openLog({ page });
      await page.getByRole('checkbox', { name: 'Deletions' }).click();
    },
  },
  ...buildRequestScenes('/audit-events', { role: 'manager', navigate: openLog }),
  { name: 'offline', role: 'manager', navigate: openLog, isOffline: true },
]);
