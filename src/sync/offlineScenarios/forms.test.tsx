// The scenario numbers are those of docs/offline-sync.md.
import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { buildFileBytes } from '../../../dev/fakes/fileBytes';
import { createErrorResponse } from '../../../jest/mockApi';
import {
  advanceApp,
  completeCheck,
  DESCRIPTION,
  fillIncidentForm,
  pressControl,
  renderApp,
  reportIncident,
  reviewCheck,
} from '../../../jest/sync/renderApp';
import { PARK_WORK } from '../../../jest/sync/submissions';
import { MAX_FILE_BYTE_COUNT } from '../stagedFiles';

it('scenario 2: three taps on Submit queue one item', async () => {
  await renderApp({ isOnline: false });
  await fillIncidentForm();
  const submitButton = screen.getByRole('button', { name: 'Submit report' });

  [1, 2, 3].forEach(() => fireEvent.press(submitButton));
  await advanceApp();

  expect(screen.getByText('Offline – 1 item waiting')).toBeVisible();
});

it('scenario 2: the item takes the clientId of its draft', async () => {
  const { services, server } = await renderApp();
  await fillIncidentForm();
  const [draftKey] = services.outboxStorage.values.keys();

  await pressControl('Submit report');

  expect(draftKey).toBe(`outbox:user-1:${server.records[0].clientId}`);
});

it('scenario 9: a form reopens intact after the app is killed behind the camera', async () => {
  const { services, server, restartApp } = await renderApp();
  await fillIncidentForm();
  services.photoPicker.queuePhoto();
  await pressControl('Take photo');
  const [draftKey] = services.outboxStorage.values.keys();
  services.photoPicker.takePhoto = () => new Promise(() => {});
  await pressControl('Take photo');

  await restartApp();
  await pressControl('Submit report');

  expect(server.records).toMatchObject([
    { type: 'injury', description: DESCRIPTION, photoIds: ['file-1'] },
  ]);
  expect(draftKey).toContain(server.records[0].clientId);
});

describe('scenario 10: a photo is checked on attach, with no connection', () => {
  async function attachFile(bytes, name = 'photo.jpg') {
    const { services } = await renderApp({ isOnline: false });
    await fillIncidentForm();
    services.photoPicker.queueFiles({ bytes, name });
    await pressControl('Take photo');
    return [...services.fileStore.files.keys()];
  }

  it.each([
    ['HEIC bytes named .jpg', () => buildFileBytes('heic'), /must be JPEG or PNG/],
    ['an empty file', () => new Uint8Array(), /is empty/],
    ['a file over 20 MB', () => buildFileBytes('jpeg', MAX_FILE_BYTE_COUNT + 1), /over 20 MB/],
  ])('refuses %s', async (_description, buildBytes, expectedMessage) => {
    const stagedPaths = await attachFile(buildBytes());

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(stagedPaths).toEqual([]);
  });

  it('accepts JPEG bytes however the picker labels them', async () => {
    const stagedPaths = await attachFile(buildFileBytes('jpeg'), 'photo.heic');

    expect(stagedPaths).toEqual([expect.stringMatching(/\.jpg$/)]);
  });
});

it.each([
  ['ten minutes', 10 * millisecondsInMinute],
  ['a day', millisecondsInDay],
])('scenario 17: an incident arrives from a clock that is %s fast', async (_name, skewMs) => {
  const { server, setOnline } = await renderApp({ isOnline: false });
  const getServerTime = () => new Date(Date.now() - skewMs);
  await reportIncident();
  const expectedTime = getServerTime().getTime();
  jest.setSystemTime(Date.now() + 3 * millisecondsInMinute);
  server.api.handlers['GET /health'] = () =>
    Response.json({}, { headers: { Date: getServerTime().toUTCString() } });
  server.selectFault = ({ body }) =>
    new Date(body.occurredAt) > getServerTime() &&
    (() => createErrorResponse(422, 'validation_failed', 'Future.', { occurredAt: 'Future.' }));

  await setOnline(true);

  const errorMs = Date.parse(server.records[0].occurredAt) - expectedTime;
  expect(Math.abs(errorMs)).toBeLessThan(millisecondsInMinute);
});

it.each([
  ['fast', millisecondsInDay],
  ['slow', -millisecondsInDay],
])('scenario 17: a clock known to be a day %s gives the server’s time', async (_name, skewMs) => {
  const serverTime = new Date(Date.now() - skewMs);
  const headers = { Date: serverTime.toUTCString() };
  const handlers = { 'GET /park-work': () => Response.json(PARK_WORK, { headers }) };
  const { server } = await renderApp({ handlers });

  await reportIncident();

  const errorMs = Date.parse(server.records[0].occurredAt) - serverTime.getTime();
  expect(Math.abs(errorMs)).toBeLessThan(millisecondsInMinute);
});

describe('scenario 18: the storage write fails', () => {
  async function submitWithFullDisk() {
    const app = await renderApp();
    await fillIncidentForm();
    app.services.outboxStorage.shouldFailWrites = true;
    await pressControl('Submit report');
    return app;
  }

  it('keeps the form open with an error, and does not say that it was saved', async () => {
    await submitWithFullDisk();

    expect(screen.getByText(/couldn’t be saved on your phone/)).toBeVisible();
    expect(screen.getByDisplayValue(DESCRIPTION)).toBeVisible();
    expect(screen.queryByText('Incident saved')).toBeNull();
  });

  it('saves on the next attempt once storage has recovered', async () => {
    const { services, server } = await submitWithFullDisk();
    services.outboxStorage.shouldFailWrites = false;

    await pressControl('Submit report');

    expect(screen.getByText('Incident saved')).toBeOnTheScreen();
    expect(server.records).toHaveLength(1);
  });
});

describe('scenario 19: a typed reading', () => {
  it.each([
    ['7,9', 7.9],
    ['-18', -18],
    ['0', 0],
  ])('"%s" is sent as %d', async (text, expectedValue) => {
    const { server } = await renderApp();

    await completeCheck(text);

    expect(server.records).toMatchObject([{ answers: [{ value: expectedValue }] }]);
  });

  it.each([
    ['7.2.1', /Enter a number/],
    ['7,125', 'The comma could be read two ways. Enter 7.125 or 7125.'],
  ])('"%s" is an input error', async (text, expectedMessage) => {
    await renderApp();

    await reviewCheck(text);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

it.each([0, 7])(
  'scenario 20: a cold start after %i days offline can complete a check',
  async dayCount => {
    const { server, setOnline, restartApp } = await renderApp();
    await setOnline(false);
    server.api.handlers = {};
    jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
    await restartApp();

    await completeCheck();

    expect(await screen.findByRole('heading', { name: 'Signed off' })).toBeOnTheScreen();
    expect(screen.getByText('Offline – 1 item waiting')).toBeVisible();
  },
);
