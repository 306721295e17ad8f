import { createUniqueEmail } from '../support/Accounts';
import { pressButtons } from '../support/buttons';
import { fillField } from '../support/fields';
import { defineScenes } from '../support/scenes';

async function requestCode({ page }) {
  await fillField(page, 'E-mail address', createUniqueEmail());
  await pressButtons(page, 'Send my code');
}

defineScenes('auth', [
  { name: 'sign-in', role: 'signedOut' },
  { name: 'sign-in-offline', role: 'signedOut', isOffline: true },
  {
    name: 'sign-in-error',
    role: 'signedOut',
    prepare: ({ phone }) => phone.failRequests('/auth/code'),
    navigate: requestCode,
  },
  { name: 'code', role: 'signedOut', navigate: requestCode },
  { name: 'create-organisation', role: 'newUser' },
  {
    name: 'create-organisation-errors',
    role: 'newUser',
    navigate: ({ page }) => pressButtons(page, 'Create organisation'),
  },
]);
