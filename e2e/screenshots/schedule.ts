import { defineScenes, type SceneContext } from '../support/scenes';

/** A button to press, or any other step. */
type Step = string | RegExp | ((context: SceneContext) => Promise<unknown>);

function runSteps(...steps: Step[]) {
  return async (context: SceneContext) => {
    for (const step of steps) {
      await (typeof step === 'function'
        ? step(context)
        : context.page.getByRole('button', { name: step, exact: true }).first().click());
    }
  };
}

const scrollToText =
  (text: string): Step =>
  ({ page }) =>
    page.getByText(text).last().scrollIntoViewIfNeeded();
const fillField =
  (name: string, text: string): Step =>
  ({ page }) =>
    page.getByRole('textbox', { name }).fill(text);
const tickOption =
  (role: 'radio' | 'checkbox', name: string): Step =>
  ({ page }) =>
    page.getByRole(role, { name }).click();

const openList = runSteps(/^Birch Park/, /^Pools/, /^Schedule/);
const openActions = runSteps(openList, /^Hot tub water test/);
const openEditor = runSteps(openActions, 'Edit');
const openOptions = runSteps(openEditor, scrollToText('Changes apply to future tasks'));
const openLibrary = runSteps(openList, /^Ready-made checks/);
const openClosedPeriods = runSteps(openList, /^Closed periods/);
const openSetup = runSteps(
  'Set up your checks',
  tickOption('checkbox', 'Swimming pool'),
  tickOption('checkbox', 'Hot tubs'),
);
const openCounts = runSteps(openSetup, 'Next', fillField('Number of hot tubs', '60'));

defineScenes('templates', [
  { name: 'list', role: 'manager', navigate: openList },
  {
    name: 'loading',
    role: 'manager',
    prepare: ({ phone }) => phone.stallRequests('/check-templates'),
    navigate: openList,
  },
  {
    name: 'error',
    role: 'manager',
    prepare: ({ phone }) => phone.failRequests('/check-templates'),
    navigate: openList,
  },
  { name: 'offline', role: 'manager', navigate: openList, isOffline: true },
  { name: 'first-check', role: 'emptyOrganisation', navigate: runSteps(/^Birch Park/, /^Pools/) },
  {
    name: 'empty',
    role: 'emptyOrganisation',
    navigate: runSteps(
      /^Birch Park/,
      /^Pools/,
      'Ready-made checks',
      /^Hot tub lab samples/,
      'Add to schedule',
      ({ page }) => page.getByRole('searchbox').waitFor(),
      'Back',
      /^Schedule/,
      /^Hot tub lab samples/,
      'Delete',
      'Delete check',
    ),
  },
  { name: 'actions', role: 'manager', navigate: openActions },
  { name: 'copy-to-park', role: 'admin', navigate: runSteps(openActions, 'Copy to another park') },
  { name: 'delete', role: 'manager', navigate: runSteps(openActions, 'Delete') },
  {
    name: 'new',
    role: 'manager',
    navigate: runSteps(openList, 'New check', tickOption('radio', 'Number')),
  },
  { name: 'new-invalid', role: 'manager', navigate: runSteps(openList, 'New check', 'Save check') },
  { name: 'edit', role: 'manager', navigate: runSteps(openEditor, scrollToText('Checklist')) },
  {
    name: 'edit-item',
    role: 'manager',
    navigate: runSteps(openEditor, /^Free chlorine/, scrollToText('Allow “Not')),
  },
  { name: 'edit-reorder', role: 'manager', navigate: runSteps(openEditor, 'Reorder') },
  { name: 'edit-options', role: 'manager', navigate: openOptions },
  { name: 'edit-assets', role: 'manager', navigate: runSteps(openEditor, /^Assets:/) },
]);

defineScenes('library', [
  { name: 'list', role: 'manager', navigate: openLibrary },
  {
    name: 'no-results',
    role: 'manager',
    navigate: runSteps(openLibrary, ({ page }) => page.getByRole('searchbox').fill('zip wire')),
  },
  { name: 'preview', role: 'manager', navigate: runSteps(openLibrary, /^Hot tub drain/) },
  {
    name: 'preview-schedule',
    role: 'manager',
    navigate: runSteps(openLibrary, /^Hot tub drain/, scrollToText('one for each asset')),
  },
]);

defineScenes('setup', [
  { name: 'facilities', role: 'emptyOrganisation', navigate: openSetup },
  { name: 'counts', role: 'emptyOrganisation', navigate: openCounts },
  { name: 'review', role: 'emptyOrganisation', navigate: runSteps(openCounts, 'Next') },
  {
    name: 'complete',
    role: 'emptyOrganisation',
    navigate: runSteps(openCounts, 'Next', 'Create schedule'),
  },
  { name: 'repeated', role: 'manager', navigate: runSteps(openLibrary, /^Set up your checks/) },
]);

defineScenes('closed-periods', [
  { name: 'list', role: 'manager', navigate: openClosedPeriods },
  {
    name: 'empty',
    role: 'manager',
    navigate: runSteps(/^Gull Point/, /^Playgrounds/, /^Schedule/, /^Closed periods/),
  },
  { name: 'edit', role: 'manager', navigate: runSteps(openClosedPeriods, /Road resurfacing/) },
  {
    name: 'invalid',
    role: 'manager',
    navigate: runSteps(openClosedPeriods, 'Add closed period', 'Save closed period'),
  },
]);
