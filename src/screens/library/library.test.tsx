import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../jest/factories';
import {
  buildCheckTemplate,
  buildHotTubFacility,
  buildStarterTemplate,
} from '../../../jest/scheduleFactories';
import { openScheduleScreen } from '../../../jest/scheduleScreens';
import { ParkSetupScreen } from './ParkSetupScreen';
import { StarterLibraryScreen } from './StarterLibraryScreen';
import { StarterPreviewScreen } from './StarterPreviewScreen';

const HANDLERS = {
  'POST /check-templates': buildCheckTemplate(),
  'GET /starter-templates': buildPage([buildStarterTemplate()]),
  'GET /starter-summaries': buildPage([
    buildStarterTemplate({ itemCount: 1 }),
    buildStarterTemplate({
      key: 'alarm',
      moduleKey: 'fire',
      title: 'Fire alarm test',
      itemCount: 1,
    }),
  ]),
  'GET /parks/park-1/starter-keys': { starterKeys: ['alarm'] },
  'GET /parks/park-1/setup': { facilities: [buildHotTubFacility()] },
  'POST /parks/park-1/setup': {
    createdTemplateCount: 1,
    updatedTemplateCount: 0,
    createdAssetCount: 11,
  },
};

describe('the starter library', () => {
  it('filters by search text', async () => {
    const { fillField } = await openScheduleScreen(StarterLibraryScreen, HANDLERS, {
      moduleKey: undefined,
    });
    await screen.findByText('Hot tub water test');

    await fillField('Search ready-made checks', 'ALARM');

    expect(await screen.findByText('Fire alarm test')).toBeOnTheScreen();
    expect(screen.queryByText('Hot tub water test')).toBeNull();
  });

  it('marks a check that the park has added', async () => {
    await openScheduleScreen(StarterLibraryScreen, HANDLERS, { moduleKey: 'fire' });

    expect(await screen.findByText('Added')).toBeOnTheScreen();
  });

  it('adds a copy for the assets of the matching type', async () => {
    const { pressControl, waitForBody } = await openScheduleScreen(StarterPreviewScreen, HANDLERS, {
      starterKey: 'hot-tub-test',
    });

    await pressControl('Add to schedule');

    expect(await waitForBody('POST /check-templates')).toMatchObject({
      starterKey: 'hot-tub-test',
      assetIds: ['tub-1'],
    });
  });
});

describe('ParkSetupScreen', () => {
  async function openCountsStep() {
    const controls = await openScheduleScreen(ParkSetupScreen, HANDLERS);
    await controls.pressControl(/Hot tubs/, 'checkbox');
    await controls.pressControl('Next');
    return controls;
  }

  it('sends the facilities, counts and unticked checks', async () => {
    const { pressControl, waitForBody } = await openCountsStep();
    await pressControl('One more: Number of hot tubs');
    await pressControl('Next');
    await pressControl(/Lab samples/, 'checkbox');

    await pressControl('Create schedule');

    expect(await screen.findByText('Birch Park is ready')).toBeOnTheScreen();
    expect(await waitForBody('POST /parks/park-1/setup')).toEqual({
      facilities: [{ key: 'hot-tubs', assetCount: 11 }],
      excludedStarterKeys: ['lab-samples'],
      startsOn: '2027-07-16',
    });
  });

  it('goes back one step and keeps the selection', async () => {
    const { pressControl } = await openCountsStep();

    await pressControl('Back');

    expect(await screen.findByRole('checkbox', { name: /Hot tubs/ })).toBeChecked();
  });
});
