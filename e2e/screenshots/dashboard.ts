import { scheduleWaterTest } from '../support/checks';
import { deleteOnlyPark } from '../support/parks';
import { defineScenes } from '../support/scenes';

const EXTRA_PARK_NAMES = [
  'Llanfairpwllgwyngyll Riverside Touring, Glamping and Luxury Holiday Lodge Retreat',
  'Cedar Bay',
  'Dune Edge',
  'Fell Foot',
  'Otter Creek',
];

async function addParks({ user }) {
  for (const name of EXTRA_PARK_NAMES) {
    await user.api.post('/parks', { name, postcode: 'LL61 5UJ' });
  }
}

async function closeParkToday({ user }) {
  await scheduleWaterTest(user, []);
  const { parks } = await user.api.get('/me');
  const { endsOn: today } = await user.api.get('/compliance');
  await user.api.post('/closed-periods', { parkId: parks[0].id, startsOn: today, endsOn: today });
}

const openBreakdown = ({ page }) =>
  page.getByRole('button', { name: 'Compliance, last 30 days' }).click();

defineScenes('dashboard', [
  { name: 'all-parks', role: 'admin' },
  { name: 'one-park', role: 'staff' },
  { name: 'new-park', role: 'emptyOrganisation' },
  { name: 'closed-park', role: 'emptyOrganisation', prepare: closeParkToday },
  { name: 'no-parks', role: 'emptyOrganisation', prepare: deleteOnlyPark },
  { name: 'many-parks', role: 'emptyOrganisation', prepare: addParks },
  {
    name: 'no-results',
    role: 'emptyOrganisation',
    prepare: addParks,
    navigate: ({ page }) => page.getByRole('searchbox').fill('Seaview'),
  },
  {
    name: 'switcher',
    role: 'admin',
    navigate: ({ page }) => page.getByRole('button', { name: 'Switch park' }).click(),
  },
  { name: 'loading', role: 'admin', prepare: ({ phone }) => phone.stallRequests('/dashboard') },
  { name: 'error', role: 'admin', prepare: ({ phone }) => phone.failRequests('/dashboard') },
  { name: 'offline', role: 'manager', isOffline: true },
]);

defineScenes('compliance', [
  { name: 'breakdown', role: 'manager', navigate: openBreakdown },
  {
    name: 'module',
    role: 'manager',
    async navigate({ page }) {
      await openBreakdown({ page });
      await page.getByRole('button', { name: 'Fire safety' }).click();
    },
  },
  { name: 'empty', role: 'emptyOrganisation', navigate: openBreakdown },
]);
