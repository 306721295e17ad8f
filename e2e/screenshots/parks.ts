import { createMoreNavigation } from '../support/buttons';
import { deleteOnlyPark } from '../support/parks';
import { defineScenes } from '../support/scenes';

const openParks = (...buttonNames) => createMoreNavigation(/^Parks/, ...buttonNames);

defineScenes('parks', [
  { name: 'list', role: 'admin', navigate: openParks() },
  { name: 'empty', role: 'emptyOrganisation', prepare: deleteOnlyPark, navigate: openParks() },
  { name: 'add', role: 'admin', navigate: openParks('Add park') },
  { name: 'detail', role: 'admin', navigate: openParks(/^Birch Park/) },
  { name: 'detail-manager', role: 'manager', navigate: openParks(/^Gull Point/) },
  {
    name: 'edit-offline',
    role: 'admin',
    navigate: openParks(/^Birch Park/, 'Edit'),
    isOffline: true,
  },
  {
    name: 'delete',
    role: 'admin',
    navigate: openParks(/^Birch Park/, 'More actions', 'Delete park'),
  },
  {
    name: 'delete-offline',
    role: 'admin',
    navigate: openParks(/^Birch Park/, 'More actions', 'Delete park'),
    isOffline: true,
  },
]);
