import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMe, buildPage, buildPark } from '../../../jest/factories';
import { waitForRequestBody } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import {
  buildCheckTemplate,
  buildHotTubFacility,
  buildStarterTemplate,
} from '../../../jest/scheduleFactories';
import { ClosedPeriodEditScreen } from '../closedPeriods/ClosedPeriodEditScreen';
import { ClosedPeriodsScreen } from '../closedPeriods/ClosedPeriodsScreen';
import { ParkSetupScreen } from '../library/ParkSetupScreen';
import { StarterLibraryScreen } from '../library/StarterLibraryScreen';
import { StarterPreviewScreen } from '../library/StarterPreviewScreen';
import { TemplateEditScreen } from './TemplateEditScreen';
import { TemplatesScreen } from './TemplatesScreen';

const TEMPLATE = buildCheckTemplate({
  assetIds: ['pool-1'],
  activeAssetCount: 1,
  defaultAssigneeId: 'member-1',
});
const ASSETS = [
  { id: 'tub-1', name: 'Hot tub 1', type: 'hot tub', active: true },
  { id: 'pool-1', name: 'Indoor pool', type: 'Pool', active: true },
];
const OTHER_PARK_ASSETS = ASSETS.map(asset => ({ ...asset, id: `other-${asset.id}` }));
const CLOSED_PERIOD = {
  id: 'period-1',
  parkId: 'park-1',
  startsOn: '2027-07-10',
  endsOn: '2027-07-16',
  note: 'Flood',
};

const HANDLERS = {
  'GET /assets': ({ query }) => buildPage(query.parkId === 'park-1' ? ASSETS : OTHER_PARK_ASSETS),
  'GET /members': buildPage(),
  'GET /check-templates': buildPage([TEMPLATE]),
  'GET /check-templates/template-1': TEMPLATE,
  'POST /check-templates': TEMPLATE,
  'PATCH /check-templates/template-1': TEMPLATE,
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
  'GET /closed-periods': buildPage([CLOSED_PERIOD]),
  'PATCH /closed-periods/period-1': CLOSED_PERIOD,
};

async function openScreen(component, params = {}) {
  const { api, user } = await renderScreen(component, {
    me: buildMe({ role: 'manager', parks: [buildPark(), buildPark({ id: 'park-2' })] }),
    params: { parkId: 'park-1', moduleKey: 'pool_hottub', ...params },
    handlers: HANDLERS,
  });
  return {
    pressControl: async (name, role = 'button') =>
      user.press(await screen.findByRole(role, { name })),
    fillField: async (label, text) => user.paste(await screen.findByLabelText(label), text),
    waitForBody: route => waitForRequestBody(api, route),
  };
}

function confirmPicker(instant) {
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(instant));
}

describe('TemplateEditScreen', () => {
  it('creates a daily check from the simple form', async () => {
    const { pressControl, fillField, waitForBody } = await openScreen(TemplateEditScreen);
    await fillField('Title', 'Pool check');
    await fillField('Item 1', 'pH');
    await pressControl('Number', 'radio');
    await fillField('Minimum', '7,2');
    await fillField('Maximum', '7.8');

    await pressControl('Save check');

    expect(await waitForBody('POST /check-templates')).toMatchObject({
      title: 'Pool check',
      items: [{ label: 'pH', kind: 'number', min: 7.2, max: 7.8 }],
      recurrence: 'daily',
      startsOn: '2027-07-16',
    });
  });

  it('shows an error on reversed limits until either is corrected', async () => {
    const { pressControl, fillField } = await openScreen(TemplateEditScreen, {
      templateId: TEMPLATE.id,
    });
    await pressControl(/^pH/);
    await fillField('Maximum', '7');
    const error = await screen.findByText('This can’t be below the minimum.');

    await fillField('Minimum', '6.8');

    await waitFor(() => expect(error).not.toBeOnTheScreen());
  });

  it.each([
    ['a new', undefined],
    ['an edited', TEMPLATE.id],
  ])('says when %s check will be due today at 23:59', async (_, templateId) => {
    const { pressControl } = await openScreen(TemplateEditScreen, { templateId });
    await pressControl(/^Due time: /);

    confirmPicker('2027-07-16T06:00Z');

    expect(await screen.findByText(/today’s task is due at 23:59/)).toBeOnTheScreen();
  });

  it('sends only the items after reordering them', async () => {
    const { pressControl, waitForBody } = await openScreen(TemplateEditScreen, {
      templateId: TEMPLATE.id,
    });
    await pressControl('Reorder');
    await pressControl('Move down: pH');

    await pressControl('Save check');

    expect(await waitForBody('PATCH /check-templates/template-1')).toEqual({
      items: [
        expect.objectContaining({ id: 'clarity' }),
        expect.objectContaining(TEMPLATE.items[0]),
      ],
    });
  });

  it('keeps the other items when one is removed', async () => {
    const { pressControl, fillField, waitForBody } = await openScreen(TemplateEditScreen, {
      templateId: TEMPLATE.id,
    });
    await pressControl('Add item');
    await pressControl(/^pH/);
    await fillField('Item 3', 'Is the gate locked?');

    await pressControl('Remove item 1');
    await pressControl('Remove');
    await waitFor(() => expect(screen.queryByDisplayValue('pH')).toBeNull());
    await pressControl('Save check');

    expect(await waitForBody('PATCH /check-templates/template-1')).toMatchObject({
      items: [{ id: 'clarity' }, { label: 'Is the gate locked?', kind: 'bool' }],
    });
  });

  it('keeps a typed item when its removal is cancelled', async () => {
    const { pressControl, fillField } = await openScreen(TemplateEditScreen);
    await pressControl('Add item');
    await fillField('Item 2', 'Is the gate locked?');
    await pressControl('Remove item 2');

    await pressControl('Cancel');

    await waitFor(() => expect(screen.queryByText('Remove item 2?')).toBeNull());
    expect(screen.getByLabelText('Item 2')).toHaveDisplayValue('Is the gate locked?');
  });

  it('removes an empty item without confirmation', async () => {
    const { pressControl } = await openScreen(TemplateEditScreen);
    await pressControl('Add item');

    await pressControl('Remove item 2');

    expect(screen.queryByText('Remove item 2?')).toBeNull();
    expect(screen.queryByLabelText('Item 2')).toBeNull();
  });

  it('copies a check to another park’s assets of the same type, without its assignee', async () => {
    const { pressControl, waitForBody } = await openScreen(TemplateEditScreen, {
      parkId: 'park-2',
      copiedTemplateId: TEMPLATE.id,
      assetTypes: ['Pool'],
    });

    await pressControl('Save check');

    expect(await waitForBody('POST /check-templates')).toMatchObject({
      parkId: 'park-2',
      items: TEMPLATE.items,
      assetIds: ['other-pool-1'],
      defaultAssigneeId: null,
    });
  });
});

describe('TemplatesScreen', () => {
  it('shows the next due time', async () => {
    await openScreen(TemplatesScreen);

    expect(await screen.findByText('Next: Today 10:00')).toBeOnTheScreen();
  });

  it('pauses a check', async () => {
    const { pressControl, waitForBody } = await openScreen(TemplatesScreen);
    await pressControl(/Pool water test/);

    await pressControl(/^Pause/);

    expect(await waitForBody('PATCH /check-templates/template-1')).toEqual({ active: false });
  });
});

describe('the starter library', () => {
  it('filters by search text', async () => {
    const { fillField } = await openScreen(StarterLibraryScreen, { moduleKey: undefined });
    await screen.findByText('Hot tub water test');

    await fillField('Search ready-made checks', 'ALARM');

    expect(await screen.findByText('Fire alarm test')).toBeOnTheScreen();
    expect(screen.queryByText('Hot tub water test')).toBeNull();
  });

  it('marks a check that the park has added', async () => {
    await openScreen(StarterLibraryScreen, { moduleKey: 'fire' });

    expect(await screen.findByText('Added')).toBeOnTheScreen();
  });

  it('adds a copy for the assets of the matching type', async () => {
    const { pressControl, waitForBody } = await openScreen(StarterPreviewScreen, {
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
    const controls = await openScreen(ParkSetupScreen);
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

describe('closed periods', () => {
  it('marks a period as current through its last day', async () => {
    await openScreen(ClosedPeriodsScreen);

    expect(await screen.findByText('Closed now')).toBeOnTheScreen();
  });

  it('sends only the changed date', async () => {
    const { pressControl, waitForBody } = await openScreen(ClosedPeriodEditScreen, {
      period: CLOSED_PERIOD,
    });
    await pressControl(/^Last closed day/);
    confirmPicker('2027-07-20T12:00Z');
    await screen.findByText('Closed for 11 days, reopening 21 Jul 2027');

    await pressControl('Save closed period');

    expect(await waitForBody('PATCH /closed-periods/period-1')).toEqual({ endsOn: '2027-07-20' });
  });
});
