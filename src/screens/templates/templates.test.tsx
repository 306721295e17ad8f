import { screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '../../../jest/factories';
import { confirmPicker } from '../../../jest/queries';
import { buildCheckTemplate } from '../../../jest/scheduleFactories';
import { openScheduleScreen } from '../../../jest/scheduleScreens';
import { TemplateEditScreen } from './TemplateEditScreen';
import { TemplatesScreen } from './TemplatesScreen';

const TEMPLATE = buildCheckTemplate({
  assetIds: ['pool-1'],
  activeAssetCount: 1,
  defaultAssigneeId: 'member-1',
});

const HANDLERS = {
  'GET /check-templates': buildPage([TEMPLATE]),
  'GET /check-templates/template-1': TEMPLATE,
  'POST /check-templates': TEMPLATE,
  'PATCH /check-templates/template-1': TEMPLATE,
};

describe('TemplateEditScreen', () => {
  it('creates a daily check from the simple form', async () => {
    const { pressControl, fillField, waitForBody } = await openScheduleScreen(
      TemplateEditScreen,
      HANDLERS,
    );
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
    const { pressControl, fillField } = await openScheduleScreen(TemplateEditScreen, HANDLERS, {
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
    const { pressControl } = await openScheduleScreen(TemplateEditScreen, HANDLERS, { templateId });
    await pressControl(/^Due time: /);

    confirmPicker('2027-07-16T06:00Z');

    expect(await screen.findByText(/today’s task is due at 23:59/)).toBeOnTheScreen();
  });

  it('sends only the items after reordering them', async () => {
    const { pressControl, waitForBody } = await openScheduleScreen(TemplateEditScreen, HANDLERS, {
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
    const { pressControl, fillField, waitForBody } = await openScheduleScreen(
      TemplateEditScreen,
      HANDLERS,
      {
        templateId: TEMPLATE.id,
      },
    );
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
    const { pressControl, fillField } = await openScheduleScreen(TemplateEditScreen, HANDLERS);
    await pressControl('Add item');
    await fillField('Item 2', 'Is the gate locked?');
    await pressControl('Remove item 2');

    await pressControl('Cancel');

    await waitFor(() => expect(screen.queryByText('Remove item 2?')).toBeNull());
    expect(screen.getByLabelText('Item 2')).toHaveDisplayValue('Is the gate locked?');
  });

  it('removes an empty item without confirmation', async () => {
    const { pressControl } = await openScheduleScreen(TemplateEditScreen, HANDLERS);
    await pressControl('Add item');

    await pressControl('Remove item 2');

    expect(screen.queryByText('Remove item 2?')).toBeNull();
    expect(screen.queryByLabelText('Item 2')).toBeNull();
  });

  it('copies a check to another park’s assets of the same type, without its assignee', async () => {
    const { pressControl, waitForBody } = await openScheduleScreen(TemplateEditScreen, HANDLERS, {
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
    await openScheduleScreen(TemplatesScreen, HANDLERS);

    expect(await screen.findByText('Next: Today 10:00')).toBeOnTheScreen();
  });

  it('pauses a check', async () => {
    const { pressControl, waitForBody } = await openScheduleScreen(TemplatesScreen, HANDLERS);
    await pressControl(/Pool water test/);

    await pressControl(/^Pause/);

    expect(await waitForBody('PATCH /check-templates/template-1')).toEqual({ active: false });
  });
});
