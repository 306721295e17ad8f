import { createMoreNavigation } from '../support/buttons';
import { defineScenes, type SceneContext } from '../support/scenes';
import { chainSteps } from '../support/steps';

const openSupport = createMoreNavigation(/^Support/);

async function openThread(context: SceneContext, subject = 'Checks over the winter') {
  // Keeps the seeded reply unread for the other scenes.
  await context.phone.failRequests('/notifications/read');
  await openSupport(context);
  await context.page.getByRole('button', { name: subject }).click();
}

defineScenes('support', [
  { name: 'form', role: 'manager', navigate: openSupport },
  {
    name: 'earlier-requests',
    role: 'manager',
    async navigate(context) {
      await openSupport(context);
      await context.page.getByText('Records for an inspector').scrollIntoViewIfNeeded();
    },
  },
  { name: 'no-organisation', role: 'newUser', navigate: chainSteps(/^Support/) },
  {
    name: 'form-errors',
    role: 'staff',
    navigate: chainSteps(openSupport, 'Send request'),
  },
  { name: 'offline', role: 'staff', navigate: openSupport, isOffline: true },
  {
    name: 'error',
    role: 'staff',
    prepare: ({ phone }) => phone.failRequests('/support-tickets'),
    navigate: openSupport,
  },
  { name: 'thread', role: 'manager', navigate: openThread },
  {
    name: 'thread-closed',
    role: 'manager',
    navigate: context => openThread(context, 'Records for an inspector'),
  },
  {
    name: 'thread-loading',
    role: 'manager',
    prepare: ({ phone }) => phone.stallRequests('/support-tickets/'),
    navigate: openThread,
  },
  { name: 'thread-offline', role: 'manager', navigate: openThread, isOffline: true },
]);
