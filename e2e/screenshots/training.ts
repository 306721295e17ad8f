import { createMoreNavigation } from '../support/buttons';
import { defineScenes } from '../support/scenes';

const openList = (...buttonNames) => createMoreNavigation(/^Training/, ...buttonNames);
const openRecord = (...buttonNames) => openList(/^Pool lifeguard/, ...buttonNames);

defineScenes('training', [
  { name: 'list', role: 'manager', navigate: openList() },
  {
    name: 'search',
    role: 'manager',
    async navigate({ page }) {
      await openList('Search')({ page });
      await page.getByRole('searchbox').fill('first aid');
    },
  },
  { name: 'own-offline', role: 'staff', navigate: openList(), isOffline: true },
  { name: 'empty', role: 'emptyOrganisation', navigate: openList() },
  {
    name: 'error',
    role: 'manager',
    prepare: ({ phone }) => phone.failRequests('/training-records'),
    navigate: openList(),
  },
  { name: 'people', role: 'admin', navigate: openList(/^Training by person/) },
  { name: 'record', role: 'manager', navigate: openRecord() },
  { name: 'edit', role: 'manager', navigate: openRecord('More actions', 'Edit training') },
  { name: 'delete', role: 'manager', navigate: openRecord('More actions', 'Delete record') },
  {
    name: 'add-group',
    role: 'manager',
    navigate: openList('Add training', /^Who took it/, 'Select all', 'Done'),
  },
]);
