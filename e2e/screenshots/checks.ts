import { openWaterTest, scheduleWaterTest, signOffWaterTest } from '../support/checks';
import { openAsset } from '../support/moduleNavigation';
import { samplePhoto } from '../support/sampleFiles';
import { defineScenes } from '../support/scenes';
import { chainSteps } from '../support/steps';

const FORM_ITEMS = [
  { id: 'ph', label: 'pH', kind: 'number', min: 7.2, max: 7.8 },
  { label: 'Free chlorine', kind: 'number', min: 1, max: 3, unit: 'mg/l' },
  { label: 'Are all drain covers secure?', kind: 'bool', allowNotApplicable: true },
  { label: 'Photo of the test result', kind: 'photo' },
];

const selectTab =
  name =>
  ({ page }) =>
    page.getByRole('tab', { name }).click();
const schedulePoolTest =
  (overrides = {}) =>
  ({ user }) =>
    scheduleWaterTest(user, ['Indoor pool'], overrides);
const openToday = selectTab('Today');
const openCheck = ({ page }) => openWaterTest(page);
const openPoolModule = chainSteps(/^Birch Park/, /^Pools/);
const openRecords = chainSteps(openPoolModule, selectTab('Records'));
const openOverdueList = chainSteps(openToday, /^See all/);

const signOffCheck =
  (ph, headingName) =>
  async ({ page }) => {
    await openWaterTest(page);
    await signOffWaterTest(page, ph);
    await page.getByRole('heading', { name: headingName }).waitFor();
  };

async function fillForm({ page, phone }) {
  await openWaterTest(page);
  await phone.attachFiles(page.getByRole('button', { name: 'Take photo' }), samplePhoto);
  await page.getByRole('radio', { name: 'Yes' }).click();
  await page.getByRole('textbox', { name: 'Free chlorine' }).fill('1.5');
  await page.getByRole('textbox', { name: 'pH' }).fill('8.1');
}

/** A scene in a new organisation that has one water test. */
function defineCheckScene(name, navigate, templateOverrides = {}) {
  return {
    name,
    navigate,
    role: 'emptyOrganisation' as const,
    prepare: schedulePoolTest(templateOverrides),
  };
}

defineScenes('checks', [
  { name: 'today', role: 'staff', navigate: openToday },
  { name: 'today-all-parks', role: 'admin', navigate: openToday },
  { name: 'today-offline', role: 'staff', navigate: openToday, isOffline: true },
  { name: 'today-empty', role: 'emptyOrganisation', navigate: openToday },
  {
    name: 'today-loading',
    role: 'staff',
    prepare: ({ phone }) => phone.stallRequests('/park-work'),
    navigate: openToday,
  },
  {
    name: 'today-error',
    role: 'staff',
    prepare: ({ phone }) => phone.failRequests('/park-work'),
    navigate: openToday,
  },
  {
    name: 'today-many-parks',
    role: 'emptyOrganisation',
    async prepare({ user }) {
      await scheduleWaterTest(user, ['Indoor pool', 'Outdoor pool']);
      for (const name of ['Cedar Bay', 'Dune View', 'Elm Meadow', 'Fern Hollow', 'Gull Point']) {
        await user.api.post('/parks', { name, postcode: 'TR8 4AS' });
      }
    },
    navigate: openToday,
  },
  defineCheckScene('today-all-done', chainSteps(signOffCheck('7.4', 'Signed off'), /^Done$/)),
  {
    name: 'round',
    role: 'staff',
    navigate: chainSteps(openToday, /^Hot tub water test.*(done|to do)/),
  },
  defineCheckScene('form', fillForm, { items: FORM_ITEMS }),
  defineCheckScene('form-errors', chainSteps(openCheck, 'Review and sign off'), {
    items: FORM_ITEMS,
  }),
  defineCheckScene('review', chainSteps(fillForm, 'Review and sign off'), { items: FORM_ITEMS }),
  defineCheckScene('signed-off', signOffCheck('7.4', 'Signed off')),
  defineCheckScene('raise-job', signOffCheck('8.1', 'Raise a maintenance job?')),
  defineCheckScene('skip', chainSteps(openCheck, 'More actions', /^Skip this check/)),
  defineCheckScene('assign', chainSteps(openCheck, 'More actions', /^Assign/)),
  defineCheckScene('not-available', chainSteps(openPoolModule, /Due tomorrow/), {
    items: FORM_ITEMS,
  }),
  {
    name: 'choose-asset',
    role: 'emptyOrganisation',
    prepare: ({ user }) =>
      scheduleWaterTest(user, ['Indoor pool', 'Outdoor pool'], { recurrence: 'on_demand' }),
    navigate: chainSteps(openPoolModule, /On demand/),
  },
  { name: 'one-off', role: 'manager', navigate: chainSteps(openPoolModule, 'Add a one-off task') },
  { name: 'overdue', role: 'manager', navigate: openOverdueList },
  {
    name: 'bulk-skip',
    role: 'manager',
    navigate: chainSteps(openOverdueList, 'Choose checks to skip', 'Select all'),
  },
  { name: 'module-tasks', role: 'staff', navigate: openPoolModule },
  { name: 'records', role: 'manager', navigate: openRecords },
  { name: 'records-empty', role: 'emptyOrganisation', navigate: openRecords },
  {
    name: 'asset-records',
    role: 'manager',
    navigate: chainSteps(({ page }) => openAsset(page, 'Pools', 'Indoor pool'), /^See all$/),
  },
  {
    name: 'record',
    role: 'manager',
    navigate: chainSteps(
      openRecords,
      ({ page }) => page.getByRole('checkbox', { name: 'Failed only' }).click(),
      /1 failed/,
    ),
  },
]);
