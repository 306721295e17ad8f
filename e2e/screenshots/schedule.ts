import { fillField } from '../support/fields';
import { buildRequestScenes, defineScenes } from '../support/scenes';
import { chainSteps, type Step } from '../support/steps';

const scrollToText =
  (text: string): Step =>
  ({ page }) =>
    page.getByText(text).last().scrollIntoViewIfNeeded();

const selectOption =
  (role: 'radio' | 'checkbox', name: string): Step =>
  ({ page }) =>
    page.getByRole(role, { name }).click();

const openList = chainSteps(/^Birch Park/, /^Pools/, /^Schedule/);
const openActions = chainSteps(openList, /^Hot tub water test/);
const openEditor = chainSteps(openActions, 'Edit check');
const openOptions = chainSteps(openEditor, scrollToText('Changes apply to future tasks'));
const openLibrary = chainSteps(openList, /^Ready-made checks/);
const openClosedPeriods = chainSteps(openList, /^Closed periods/);
const openSetup = chainSteps(
  'Set up your checks',
  selectOption('checkbox', 'Swimming pool'),
  selectOption('checkbox', 'Hot tubs'),
);
const openCounts = chainSteps(openSetup, 'Next', ({ page }) =>
  fillField(page, 'Number of hot tubs', '60'),
);

defineScenes('templates', [
  { name: 'list', role: 'manager', navigate: openList },
  ...buildRequestScenes('/check-templates', { role: 'manager', navigate: openList }),
  { name: 'offline', role: 'manager', navigate: openList, isOffline: true },
  { name: 'first-check', role: 'emptyOrganisation', navigate: chainSteps(/^Birch Park/, /^Pools/) },
  {
    name: 'empty',
    role: 'emptyOrganisation',
    navigate: chainSteps(
      /^Birch Park/,
      /^Pools/,
      'Ready-made checks',
      /^Hot tub lab samples/,
      'Add to schedule',
      ({ page }) => page.getByRole('searchbox').waitFor(),
      'Back',
      /^Schedule/,
      /^Hot tub lab samples/,
      'Delete check',
      'Delete',
    ),
  },
  { name: 'actions', role: 'manager', navigate: openActions },
  {
    name: 'copy-to-park',
    role: 'admin',
    navigate: chainSteps(openActions, 'Copy to another park'),
  },
  { name: 'delete', role: 'manager', navigate: chainSteps(openActions, 'Delete check') },
  {
    name: 'new',
    role: 'manager',
    navigate: chainSteps(openList, 'New check', selectOption('radio', 'Number')),
  },
  {
    name: 'new-invalid',
    role: 'manager',
    navigate: chainSteps(openList, 'New check', 'Save check'),
  },
  { name: 'edit', role: 'manager', navigate: chainSteps(openEditor, scrollToText('Checklist')) },
  {
    name: 'edit-item',
    role: 'manager',
    navigate: chainSteps(openEditor, /^Free chlorine/, scrollToText('Allow “Not')),
  },
  {
    name: 'remove-item',
    role: 'manager',
    navigate: chainSteps(openEditor, /^Free chlorine/, /^Remove item/),
  },
  { name: 'edit-reorder', role: 'manager', navigate: chainSteps(openEditor, 'Reorder') },
  { name: 'edit-options', role: 'manager', navigate: openOptions },
  { name: 'edit-assets', role: 'manager', navigate: chainSteps(openEditor, /^Assets:/) },
]);

defineScenes('library', [
  { name: 'list', role: 'manager', navigate: openLibrary },
  {
    name: 'no-results',
    role: 'manager',
    navigate: chainSteps(openLibrary, ({ page }) => page.getByRole('searchbox').fill('zip wire')),
  },
  { name: 'preview', role: 'manager', navigate: chainSteps(openLibrary, /^Hot tub drain/) },
  {
    name: 'preview-schedule',
    role: 'manager',
    navigate: chainSteps(openLibrary, /^Hot tub drain/, scrollToText('one for each asset')),
  },
]);

defineScenes('setup', [
  { name: 'facilities', role: 'emptyOrganisation', navigate: openSetup },
  { name: 'counts', role: 'emptyOrganisation', navigate: openCounts },
  { name: 'review', role: 'emptyOrganisation', navigate: chainSteps(openCounts, 'Next') },
  {
    name: 'complete',
    role: 'emptyOrganisation',
    navigate: chainSteps(openCounts, 'Next', 'Create schedule'),
  },
  { name: 'repeated', role: 'manager', navigate: chainSteps(openLibrary, /^Set up your checks/) },
]);

defineScenes('closed-periods', [
  { name: 'list', role: 'manager', navigate: openClosedPeriods },
  {
    name: 'empty',
    role: 'manager',
    navigate: chainSteps(/^Gull Point/, /^Playgrounds/, /^Schedule/, /^Closed periods/),
  },
  { name: 'edit', role: 'manager', navigate: chainSteps(openClosedPeriods, /Road resurfacing/) },
  {
    name: 'invalid',
    role: 'manager',
    navigate: chainSteps(openClosedPeriods, 'Add closed period', 'Save closed period'),
  },
]);
