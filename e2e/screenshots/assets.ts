import { pressButtons } from '../support/buttons';
import { fillField } from '../support/fields';
import { openAsset, openModule } from '../support/moduleNavigation';
import { defineScenes } from '../support/scenes';
import { chainSteps } from '../support/steps';

const openList = ({ page }) => openModule(page, 'Pools', 'Assets');
const openDetail = ({ page }) => openAsset(page, 'Pools', 'Hot tub 1');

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
  { name: 'actions', role: 'manager', navigate: chainSteps(openDetail, 'More actions') },
  {
    name: 'delete',
    role: 'manager',
    navigate: chainSteps(openDetail, 'More actions', 'Delete asset'),
  },
  { name: 'edit', role: 'manager', navigate: chainSteps(openDetail, 'Edit asset') },
  {
    name: 'add-invalid',
    role: 'manager',
    navigate: chainSteps(openList, 'Add asset', 'Save asset'),
  },
  {
    name: 'add-with-checks',
    role: 'manager',
    async navigate({ page }) {
      await openList({ page });
      await pressButtons(page, 'Add asset');
      await page.getByRole('checkbox', { name: 'Hot tub', exact: true }).click();
      await page.getByRole('checkbox', { name: 'Hot tub water test' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'add-several',
    role: 'manager',
    async navigate({ page }) {
      await openList({ page });
      await pressButtons(page, 'Add several');
      await fillField(page, 'Last number', '60');
    },
  },
]);
