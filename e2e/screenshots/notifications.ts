import { buildRequestScenes, defineScenes } from '../support/scenes';
import { chainSteps } from '../support/steps';

const openList = chainSteps(/^Notifications/);
const allowAlerts = chainSteps(openList, 'Turn on alerts');

defineScenes('notifications', [
  { name: 'list', role: 'manager', navigate: allowAlerts },
  { name: 'permission-prompt', role: 'staff', navigate: openList },
  {
    name: 'permission-denied',
    role: 'staff',
    prepare: ({ phone }) => phone.denyPermission('notifications'),
    navigate: openList,
  },
  { name: 'empty', role: 'emptyOrganisation', navigate: allowAlerts },
  ...buildRequestScenes('/notifications', { role: 'staff', navigate: openList }),
  {
    name: 'offline',
    role: 'admin',
    async navigate(context) {
      await context.phone.waitUntilIdle();
      await context.phone.setAirplaneMode(true);
      await allowAlerts(context);
    },
  },
]);
