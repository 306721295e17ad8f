import { defineScenes, type SceneContext } from '../support/scenes';

const openList = ({ page }: SceneContext) =>
  page.getByRole('button', { name: /^Notifications/ }).click();

async function allowAlerts(context: SceneContext) {
  await openList(context);
  await context.page.getByRole('button', { name: 'Turn on alerts' }).click();
}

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
  {
    name: 'loading',
    role: 'staff',
    prepare: ({ phone }) => phone.stallRequests('/notifications'),
    navigate: openList,
  },
  {
    name: 'error',
    role: 'staff',
    prepare: ({ phone }) => phone.failRequests('/notifications'),
    navigate: openList,
  },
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
