import { createMoreNavigation, pressButtons } from '../support/buttons';
import { corruptDashboardResponses } from '../support/crash';
import { defineScenes } from '../support/scenes';

const openSettings = (...buttonNames) => createMoreNavigation(/^Settings/, ...buttonNames);

defineScenes('more', [
  { name: 'admin', role: 'admin', navigate: createMoreNavigation() },
  { name: 'staff', role: 'staff', navigate: createMoreNavigation() },
]);

defineScenes('crash', [
  { name: 'screen', role: 'staff', prepare: ({ page }) => corruptDashboardResponses(page) },
]);

defineScenes('settings', [
  { name: 'admin', role: 'admin', navigate: openSettings() },
  { name: 'offline', role: 'manager', navigate: openSettings(), isOffline: true },
  {
    name: 'no-organisation',
    role: 'newUser',
    navigate: ({ page }) => pressButtons(page, 'Settings'),
  },
  { name: 'name', role: 'staff', navigate: openSettings(/^Your name/) },
  { name: 'leave', role: 'emptyOrganisation', navigate: openSettings(/^Leave organisation/) },
  { name: 'delete-account', role: 'staff', navigate: openSettings(/^Delete my account/) },
]);
