import { scheduleWaterTest } from '../support/checks';
import { openModule, openModuleGrid } from '../support/moduleNavigation';
import { defineScenes } from '../support/scenes';

const openGrid = ({ page }) => openModuleGrid(page);

async function openOverdueFilter({ page }) {
  await openModuleGrid(page);
  await page.getByRole('checkbox', { name: 'Needs attention' }).click();
}

async function scheduleCheckOfInactiveAsset({ user }) {
  await scheduleWaterTest(user, ['Indoor pool']);
  const [asset] = (await user.api.get('/assets')).items;
  await user.api.patch(`/assets/${asset.id}`, { active: false });
}

// The grid falls back on the park's offline work, so both sources must be withheld.
const GRID_PATHS = ['/modules', '/park-work'];

defineScenes('modules', [
  { name: 'grid', role: 'admin', navigate: openGrid },
  { name: 'grid-new-park', role: 'emptyOrganisation', navigate: openGrid },
  {
    name: 'grid-no-assets',
    role: 'emptyOrganisation',
    prepare: scheduleCheckOfInactiveAsset,
    navigate: openGrid,
  },
  { name: 'grid-filtered', role: 'staff', navigate: openOverdueFilter },
  { name: 'grid-no-results', role: 'emptyOrganisation', navigate: openOverdueFilter },
  {
    name: 'grid-loading',
    role: 'manager',
    prepare: ({ phone }) => Promise.all(GRID_PATHS.map(path => phone.stallRequests(path))),
    navigate: openGrid,
  },
  {
    name: 'grid-error',
    role: 'manager',
    prepare: ({ phone }) => Promise.all(GRID_PATHS.map(path => phone.failRequests(path))),
    navigate: openGrid,
  },
  {
    name: 'grid-first-opened-offline',
    role: 'manager',
    async navigate({ page, phone }) {
      await phone.waitUntilIdle();
      await phone.setAirplaneMode(true);
      await openModuleGrid(page);
    },
  },
  {
    name: 'settings',
    role: 'admin',
    async navigate({ page }) {
      await openModuleGrid(page);
      await page.getByRole('button', { name: 'Choose modules' }).click();
      await page.getByRole('switch', { name: 'Playgrounds' }).click();
    },
  },
  { name: 'maintenance', role: 'manager', navigate: ({ page }) => openModule(page, 'Maintenance') },
  { name: 'training', role: 'staff', navigate: ({ page }) => openModule(page, 'Training') },
]);
