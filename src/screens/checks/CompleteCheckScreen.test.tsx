import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildParkWork,
  buildTask,
  CLARITY_ITEM,
  DONE_FIELDS,
  PH_ITEM,
  POOL_ASSET,
} from '../../../jest/checkFactories';
import { findButton, queryButton, waitForRequestBody } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { AnswerInput } from '../../components/checks/form/AnswerInput';
import { CompleteCheckScreen } from './CompleteCheckScreen';

jest.mock('../../components/checks/form/AnswerInput', () => ({
  AnswerInput: jest.fn(jest.requireActual('../../components/checks/form/AnswerInput').AnswerInput),
}));

const RECORD_ROUTE = 'POST /check-records';
const TASK_PARAMS = { parkId: 'park-1', taskId: 'task-1' };
const stallResponse = () => new Promise(() => {});

async function renderCheck(work = {}, params = TASK_PARAMS) {
  const handlers = { 'GET /park-work': buildParkWork(work), 'POST /check-records': stallResponse };
  const result = await renderScreen(CompleteCheckScreen, { params, handlers });
  await screen.findByRole('heading', { name: 'Pool water test' });
  return result;
}

async function pressButton(user, name) {
  await user.press(await findButton(name));
}

async function signOff(user) {
  await pressButton(user, 'Review and sign off');
  await pressButton(user, 'Sign off');
}

/** Lets the next poll deliver `work`. */
async function syncParkWork(api, work) {
  api.handlers['GET /park-work'] = buildParkWork(work);
  await act(() => jest.advanceTimersByTimeAsync(61_000));
}

it('confirms a sign-off while the network is stalled', async () => {
  const { user } = await renderCheck();
  await user.type(screen.getByLabelText('pH'), '7,4');
  await user.press(screen.getByRole('radio', { name: 'Yes' }));

  await signOff(user);

  expect(await screen.findByRole('heading', { name: 'Signed off' })).toBeOnTheScreen();
  expect(screen.getByText('Saved on this phone. Sending now.')).toBeOnTheScreen();
});

it('re-renders only the item that is typed in, in a check of 100 items', async () => {
  const items = Array.from({ length: 100 }, (_, index) => ({
    ...PH_ITEM,
    id: `${index}`,
    label: `pH ${index}`,
  }));
  const { user } = await renderCheck({ items });
  AnswerInput.mockClear();

  await user.type(screen.getByLabelText('pH 42'), '8.1');

  const renderedLabels = new Set(AnswerInput.mock.calls.map(([props]) => props.item.label));
  expect([...renderedLabels]).toEqual(['pH 42']);
});

it('does not fail a reading that is still being typed', async () => {
  const { user } = await renderCheck();

  await user.type(screen.getByLabelText('pH'), '7', { skipBlur: true });

  expect(screen.queryByText('Failed: too low')).toBeNull();
  expect(await screen.findByText('Failed: too low')).toBeOnTheScreen();
});

it('names each missing or unreadable answer instead of opening the review', async () => {
  const { user } = await renderCheck();
  await user.type(screen.getByLabelText('pH'), '7.2.1');

  await pressButton(user, 'Review and sign off');

  expect(await screen.findByText('Choose yes or no.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a number, like 7.2 or −18.')).toBeOnTheScreen();
});

it('sends a negative reading and "not applicable"', async () => {
  const items = [
    { id: 'freezer', label: 'Freezer', kind: 'number', max: -18 },
    { ...CLARITY_ITEM, allowNotApplicable: true },
  ];
  const { user, api } = await renderCheck({ items });
  await user.type(screen.getByLabelText('Freezer'), '18');
  await pressButton(user, 'Switch between plus and minus');
  await user.press(screen.getByRole('checkbox', { name: 'Not applicable' }));

  await signOff(user);

  expect((await waitForRequestBody(api, RECORD_ROUTE)).answers).toEqual([
    { itemId: 'freezer', value: -18 },
    { itemId: 'clarity', notApplicable: true },
  ]);
});

it('has no sign button for a reading that cannot be negative', async () => {
  await renderCheck({ items: [PH_ITEM] });

  expect(queryButton('Switch between plus and minus')).toBeNull();
});

it('sends a negative temperature although neither limit is negative', async () => {
  const items = [{ id: 'fridge', label: 'Fridge', kind: 'number', min: 0, max: 5, unit: '°C' }];
  const { user, api } = await renderCheck({ items });
  await user.type(screen.getByLabelText('Fridge'), '2');
  await pressButton(user, 'Switch between plus and minus');

  await signOff(user);

  expect((await waitForRequestBody(api, RECORD_ROUTE)).answers).toMatchObject([{ value: -2 }]);
});

it('offers a prefilled job after a failed check', async () => {
  const { user } = await renderCheck({ items: [PH_ITEM] });
  await user.type(screen.getByLabelText('pH'), '8.1');

  await signOff(user);

  expect(await screen.findByDisplayValue('Indoor pool: pH too high')).toBeOnTheScreen();
});

it('keeps the form and its version when the task is removed meanwhile', async () => {
  const { user, api } = await renderCheck({ items: [PH_ITEM] });
  await user.type(screen.getByLabelText('pH'), '7.4');
  await syncParkWork(api, { tasks: [], versions: [] });
  await waitFor(() => expect(api.getRequests('GET /tasks/task-1')).toHaveLength(2));

  await signOff(user);

  expect(await waitForRequestBody(api, RECORD_ROUTE)).toMatchObject({
    taskId: 'task-1',
    templateVersion: 1,
  });
});

it('saves an extra record when a colleague completes the task meanwhile', async () => {
  const { user, api } = await renderCheck({ items: [PH_ITEM] });
  await user.type(screen.getByLabelText('pH'), '7.4');
  await syncParkWork(api, { tasks: [buildTask(DONE_FIELDS)] });
  await screen.findByText(/Tom Braithwaite has already completed this check/);

  await signOff(user);

  expect(await waitForRequestBody(api, RECORD_ROUTE)).toMatchObject({
    isExtra: true,
    answers: [{ value: 7.4 }],
  });
});

it('skips a task with a reason', async () => {
  const { user, api } = await renderCheck();
  await pressButton(user, 'More actions');
  await pressButton(user, /Skip this check/);
  await user.press(await screen.findByRole('checkbox', { name: 'No access' }));

  await pressButton(user, 'Skip');

  expect(await waitForRequestBody(api, 'POST /tasks/task-1/skip')).toMatchObject({
    reason: 'No access',
  });
});

it('allows a skip while offline', async () => {
  const { user, services } = await renderCheck();
  await act(async () => services.networkMonitor.setOnline(false));
  await pressButton(user, 'More actions');

  await pressButton(user, /Skip this check/);

  expect(await findButton('Skip')).toBeEnabled();
});

it('allows a job for a failed check while offline', async () => {
  const { user, services } = await renderCheck({ items: [PH_ITEM] });
  await act(async () => services.networkMonitor.setOnline(false));
  await user.type(screen.getByLabelText('pH'), '8.1');

  await signOff(user);

  expect(await findButton('Raise job')).toBeEnabled();
});

it('starts an on-demand check for the chosen asset', async () => {
  const assets = [POOL_ASSET, { ...POOL_ASSET, id: 'asset-2', name: 'Outdoor pool' }];
  const work = { assets, tasks: [], items: [CLARITY_ITEM], recurrence: 'on_demand' };
  const { user, api } = await renderCheck(work, { parkId: 'park-1', templateId: 'template-1' });
  await pressButton(user, /Outdoor pool/);
  await user.press(await screen.findByRole('radio', { name: 'Yes' }));

  await signOff(user);

  expect(await waitForRequestBody(api, RECORD_ROUTE)).toMatchObject({
    templateId: 'template-1',
    assetId: 'asset-2',
  });
});

it.each([
  ['You can do this check from today 11:00.', { availableAt: '2027-07-16T10:00:00.000Z' }],
  ['You can do this check from tomorrow.', { availableAt: '2027-07-16T23:00:00.000Z' }],
  ['Signed off by Tom Braithwaite, today 08:30.', DONE_FIELDS],
  [
    'Tom skipped this check: “Closed”',
    { status: 'skipped', skippedByName: 'Tom', skipReason: 'Closed' },
  ],
])('shows "%s" instead of the form', async (expectedText, fields) => {
  await renderCheck({ tasks: [buildTask(fields)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(queryButton('Review and sign off')).toBeNull();
});
