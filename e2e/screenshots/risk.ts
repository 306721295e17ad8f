import { createMoreNavigation } from '../support/buttons';
import { buildRequestScenes, defineScenes } from '../support/scenes';

const openList = (...buttonNames) => createMoreNavigation(/^Risk assessments/, ...buttonNames);
const openPool = (...buttonNames) => openList(/^Indoor pool/, ...buttonNames);

defineScenes('risk', [
  { name: 'list', role: 'manager', navigate: openList() },
  { name: 'empty', role: 'emptyOrganisation', navigate: openList() },
  { name: 'offline', role: 'staff', navigate: openList(), isOffline: true },
  ...buildRequestScenes('/risk-assessments', { role: 'manager', navigate: openList() }),
  { name: 'detail-staff', role: 'staff', navigate: openPool() },
  { name: 'detail-overdue', role: 'manager', navigate: openList(/^Cliff path/) },
  { name: 'detail-draft', role: 'manager', navigate: openList(/^Vehicles/) },
  { name: 'menu', role: 'manager', navigate: openPool('More actions') },
  { name: 'approve', role: 'manager', navigate: openList(/^Vehicles/, 'Approve') },
  { name: 'editor-new', role: 'manager', navigate: openList('New assessment') },
  { name: 'editor', role: 'manager', navigate: openPool('Edit') },
  { name: 'editor-offline', role: 'manager', navigate: openPool('Edit'), isOffline: true },
  { name: 'hazard', role: 'manager', navigate: openPool('Edit', /^Slipping/) },
  {
    name: 'hazard-residual',
    role: 'manager',
    navigate: openPool('Edit', /^Slipping/, /^Risk after controls/),
  },
  {
    name: 'hazard-errors',
    role: 'manager',
    navigate: openList('New assessment', 'Add hazard', 'Save hazard'),
  },
]);
