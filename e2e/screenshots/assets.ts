import { openAsset, openModule } from '../support/moduleNavigation';
import { defineScenes } from '../support/scenes';

const openList = ({ page }) => openModule(page, 'Pools', 'Assets');
const openDetail = ({ page }) => openAsset(page, 'Pools', 'Hot tub 1');

/** Returns a step that runs `navigate`, then presses each of `buttonNames`. */
function createButtonPath(navigate, ...buttonNames) {
  return async ({ page }) => {
    await navigate({ page });
    for (const name of buttonNames) {
      await page.getByRole('button', { name }).click();
    }
  };
}

defineScenes('assets', [
  { name: 'list', role: 'manager', navigate: openList },
  { name: 'empty', role: 'emptyOrganisation', navigate: openList },
  { name: 'detail', role: 'manager', navigate: openDetail },
  { name: 'detail-offline', role: 'staff', navigate: openDetail, isOffline: true },
  {
    name: 'out-of-service',
    role: 'manager',
    navigate: ({ page }) => openAsset(page, 'Pools', 'Paddling pool'),
  },
  { name: 'actions', role: 'manager', navigate: createButtonPath(openDetail, 'More actions') },
  {
    name: 'delete',
    role: 'manager',
    navigate: createButtonPath(openDetail, 'More actions', 'Delete asset'),
  },
  { name: 'edit', role: 'manager', navigate: createButtonPath(openDetail, 'Edit asset') },
  {
    name: 'add-invalid',
    role: 'manager',
    navigate: createButtonPath(openList, 'Add asset', 'Save asset'),
  },
  {
    name: 'add-with-checks',
    role: 'manager',
    async navigate({ page }) {
      await createButtonPath(openList, 'Add asset')({ page });
      await page.getByRole('checkbox', { name: 'Hot tub', exact: true }).click();
      await page.getByRole('checkbox', { name: 'Hot tub water test' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'add-several',
    role: 'manager',
    async navigate({ page }) {
      await createButtonPath(openList, 'Add several')({ page });
      await page.getByRole('textbox', { name: 'Last number' }).fill('60');
    },
  },
]);
