import { screen } from '@testing-library/react-native';
import { buildAsset, buildModulePage } from '../../../jest/dashboardFactories';
import { buildMe, buildPage, buildPark } from '../../../jest/factories';
import { findButton } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { buildCheckTemplate } from '../../../jest/scheduleFactories';
import { MODULE_KEYS } from '../../utils/modules';
import { AssetBatchScreen } from '../assets/AssetBatchScreen';
import { AssetDetailScreen } from '../assets/AssetDetailScreen';
import { AssetEditScreen } from '../assets/AssetEditScreen';
import { ModuleGridScreen } from './ModuleGridScreen';
import { ModuleScreen } from './ModuleScreen';
import { ModuleSettingsScreen } from './ModuleSettingsScreen';

const scope = { parkId: 'park-1', moduleKey: 'pool_hottub' };
const asset = buildAsset();

const onlineHandlers = {
  'GET /modules': buildModulePage({
    pool_hottub: { schedule: 'recurring', overdueCount: 2, dueTodayCount: 6 },
    fire: { schedule: 'recurring' },
  }),
  'GET /assets': buildPage([asset]),
  'GET /assets/asset-1': asset,
  'GET /assets/asset-2': buildAsset({ id: 'asset-2' }),
  'GET /check-templates': buildPage([
    buildCheckTemplate({ id: 'tub-test', title: 'Hot tub test', assetIds: [asset.id] }),
    buildCheckTemplate({ id: 'pool-test', assetIds: ['pool-1'] }),
  ]),
  'GET /closed-periods': buildPage([
    { id: 'period-1', startsOn: '2027-07-10', endsOn: '2027-07-16' },
  ]),
  'POST /assets': asset,
  'POST /assets/batch': { items: [], createdCount: 60 },
  'PATCH /assets/asset-1': asset,
  'PATCH /parks/park-1': buildPark(),
};

/** Only the park's offline work loads; every other request fails. */
const offlineHandlers = {
  'GET /park-work': {
    syncToken: '1',
    syncedAt: '2027-07-16T08:00:00.000Z',
    overdueCount: 1,
    tasks: [{ ...scope, id: 'task-1', status: 'open', dueAt: '2027-07-15T09:00:00.000Z' }],
    versions: [],
    reference: { templates: [], members: [], assets: [asset] },
  },
};

function renderWithData(component, options = {}) {
  return renderScreen(component, {
    role: 'admin',
    params: scope,
    handlers: onlineHandlers,
    ...options,
  });
}

async function findSubmittedBody(api, route) {
  await screen.findByText('Previous screen');
  return api.getRequests(route)[0].body;
}

describe('ModuleGridScreen', () => {
  it.each([
    ['Pools & hot tubs', /2 overdue.*6 due today/],
    ['Fire safety', /Up to date/],
    ['Asbestos', /No checks yet/],
  ])('shows %s as %s', async (moduleName, expectedStatus) => {
    await renderWithData(ModuleGridScreen);

    expect(await findButton(moduleName)).toHaveTextContent(expectedStatus);
  });

  it('keeps only overdue modules under "Needs attention"', async () => {
    const { user } = await renderWithData(ModuleGridScreen);

    await user.press(await screen.findByRole('checkbox', { name: 'Needs attention' }));

    expect(screen.getByText('Pools & hot tubs')).toBeVisible();
    expect(screen.queryByText('Fire safety')).toBeNull();
  });

  it('hides a disabled module unless it has open tasks', async () => {
    await renderWithData(ModuleGridScreen, {
      me: buildMe({ parks: [buildPark({ enabledModules: [] })] }),
    });

    expect(await findButton('Pools & hot tubs')).toHaveTextContent(/Switched off/);
    expect(screen.queryByText('Fire safety')).toBeNull();
  });

  it('shows the end of the current closed period', async () => {
    await renderWithData(ModuleGridScreen);

    expect(await screen.findByText('Closed until the end of 16 Jul 2027')).toBeVisible();
  });

  it('counts the held tasks when it has no response', async () => {
    await renderWithData(ModuleGridScreen, { handlers: offlineHandlers });

    expect(await findButton('Pools & hot tubs')).toHaveTextContent(/1 overdue/);
  });
});

describe('ModuleSettingsScreen', () => {
  it('saves the modules that remain enabled', async () => {
    const { user, api } = await renderWithData(ModuleSettingsScreen);

    await user.press(screen.getByRole('switch', { name: 'Fire safety' }));
    await user.press(await findButton('Save modules'));

    expect(await findSubmittedBody(api, 'PATCH /parks/park-1')).toEqual({
      enabledModules: MODULE_KEYS.filter(key => key !== 'fire'),
    });
  });
});

describe('ModuleScreen', () => {
  it('lists the held assets when it has no response', async () => {
    const { user } = await renderWithData(ModuleScreen, { handlers: offlineHandlers });

    await user.press(await screen.findByText('Assets'));

    expect(await findButton('Hot tub 1')).toBeVisible();
  });

  it('has no Assets tab for a module without equipment', async () => {
    await renderWithData(ModuleScreen, { params: { ...scope, moduleKey: 'risk' } });

    await screen.findByText('Records');

    expect(screen.queryByText('Assets')).toBeNull();
  });

  it('links the maintenance module to the park’s jobs', async () => {
    const params = { ...scope, moduleKey: 'maintenance' };
    const { user, navigations } = await renderWithData(ModuleScreen, {
      params,
      handlers: offlineHandlers,
    });

    await user.press(await findButton('Maintenance jobs'));

    expect(navigations).toMatchObject([{ name: 'JobList', params: { parkId: 'park-1' } }]);
  });
});

describe('AssetEditScreen', () => {
  it('creates an asset with a suggested type', async () => {
    const { user, api } = await renderWithData(AssetEditScreen);

    await user.paste(screen.getByLabelText('Name'), ' Indoor pool ');
    await user.press(screen.getByRole('checkbox', { name: 'Pool' }));
    await user.press(await findButton('Save asset'));

    expect(await findSubmittedBody(api, 'POST /assets')).toMatchObject({
      ...scope,
      name: 'Indoor pool',
      type: 'Pool',
    });
  });

  it('gives a new asset the templates of the others of its type', async () => {
    const { user, api } = await renderWithData(AssetEditScreen);

    await user.paste(screen.getByLabelText('Name'), 'Hot tub 61');
    await user.paste(screen.getByLabelText('Type'), 'hot tub ');
    await screen.findByRole('checkbox', { name: /Hot tub test/, checked: true });
    await user.press(await findButton('Save asset'));

    expect((await findSubmittedBody(api, 'POST /assets')).templateIds).toEqual(['tub-test']);
  });

  it('adds a selected template to those of an edited asset', async () => {
    const { user, api } = await renderWithData(AssetEditScreen, { params: { assetId: asset.id } });

    await user.press(await screen.findByRole('checkbox', { name: /Pool water test/ }));
    await user.press(await findButton('Save asset'));

    expect(await findSubmittedBody(api, 'PATCH /assets/asset-1')).toEqual({
      templateIds: ['tub-test', 'pool-test'],
    });
  });

  it('sends only the changed fields of an edit', async () => {
    const { user, api } = await renderWithData(AssetEditScreen, { params: { assetId: asset.id } });

    await user.press(await screen.findByRole('switch', { name: 'In service' }));
    await user.press(await findButton('Save asset'));

    expect(await findSubmittedBody(api, 'PATCH /assets/asset-1')).toEqual({ active: false });
  });
});

describe('AssetBatchScreen', () => {
  it('creates a numbered range in one request', async () => {
    const { user, api } = await renderWithData(AssetBatchScreen);

    await screen.findByRole('checkbox', { name: /Hot tub test/, checked: true });
    await user.paste(screen.getByLabelText('Last number'), '60');
    await user.press(await findButton('Add 59 assets'));

    expect(await findSubmittedBody(api, 'POST /assets/batch')).toMatchObject({
      namePrefix: 'Hot tub',
      firstNumber: 1,
      lastNumber: 60,
      templateIds: ['tub-test'],
    });
  });

  it('excludes used names from the count, ignoring case and leading zeros', async () => {
    const assets = ['hot tub 02', 'Hot tub 10', 'Hot tub 100'].map(name =>
      buildAsset({ id: name, name }),
    );
    const handlers = { ...onlineHandlers, 'GET /assets': buildPage(assets) };
    const { user } = await renderWithData(AssetBatchScreen, { handlers });

    await user.paste(screen.getByLabelText('Last number'), '10');

    expect(await findButton('Add 8 assets')).toBeVisible();
  });

  it.each([
    ['2.5', 'Enter a whole number from 1 to 9999.'],
    ['501', 'Add up to 500 at a time.'],
  ])('refuses the last number %s', async (text, expectedMessage) => {
    const { user } = await renderWithData(AssetBatchScreen);

    await user.paste(screen.getByLabelText('Last number'), text);
    await user.press(await findButton('Add assets'));

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });
});

describe('AssetDetailScreen', () => {
  it('warns when no template lists the asset', async () => {
    await renderWithData(AssetDetailScreen, { params: { assetId: 'asset-2' } });

    expect(await screen.findByText(/isn’t part of any check/)).toBeVisible();
  });

  it.each([
    ['manager', 1],
    ['staff', 0],
  ])('shows a %s the held asset with %i edit button', async (role, expectedCount) => {
    await renderWithData(AssetDetailScreen, {
      role,
      params: { assetId: asset.id },
      handlers: offlineHandlers,
    });

    await screen.findByText('Lodge 14');

    expect(screen.queryAllByRole('button', { name: 'Edit asset' })).toHaveLength(expectedCount);
  });
});
