// The scenario numbers are those of docs/offline-sync.md.
import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../jest/factories';
import { createErrorResponse } from '../../../jest/mockApi';
import { queryButton } from '../../../jest/queries';
import * as faults from '../../../jest/sync/faults';
import {
  advanceApp,
  completeCheck,
  DESCRIPTION,
  fillField,
  fillIncidentForm,
  pressControl,
  renderApp,
  reportIncident,
} from '../../../jest/sync/renderApp';
import { PARK_WORK } from '../../../jest/sync/submissions';
import { BACKLOG_DELAY_MS } from '../startOutbox';

async function reportWithPhoto(services) {
  await fillIncidentForm();
  services.photoPicker.queuePhoto();
  await pressControl('Take photo');
  await pressControl('Submit report');
}

it('scenario 4: the Sync screen offers no change to an item with an unknown outcome', async () => {
  const { server } = await renderApp();
  server.selectFault = () => faults.loseResponse;
  await reportIncident();
  await advanceApp(BACKLOG_DELAY_MS);

  await pressControl('Sending 1 item');

  expect(screen.getByText(/may already have arrived/)).toBeOnTheScreen();
  expect(queryButton(/Discard|Edit and resend/)).toBeNull();
});

it('scenario 8: a record whose staged photo is gone is sent, and the user is told', async () => {
  const { services, server, setOnline } = await renderApp({ isOnline: false });
  await reportWithPhoto(services);
  await reportIncident();
  services.fileStore.files.clear();

  await setOnline(true);
  await pressControl('1 item needs attention');

  expect(server.records).toMatchObject([{ photoIds: [] }, { photoIds: [] }]);
  expect(screen.getByText(/Sent without 1 photo/)).toBeOnTheScreen();
});

describe('scenario 11: a refused item', () => {
  async function openRefusal(submitForm, refusal = faults.createRefusal()) {
    const app = await renderApp();
    app.server.selectFault = () => refusal;
    await submitForm(app.services);
    app.server.clearFaults();
    await pressControl('1 item needs attention');
    return app;
  }

  it('shows the server’s message', async () => {
    await openRefusal(reportIncident, faults.createRefusal(404, 'not_found', 'Park deleted.'));

    expect(screen.getByText('Park deleted.')).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    const { server } = await openRefusal(reportIncident);

    await pressControl('Retry');

    expect(server.records).toHaveLength(1);
    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });

  it('offers Retry for a completed task, which a manager can reopen', async () => {
    const refusal = faults.createRefusal(409, 'task_already_completed');

    await openRefusal(() => completeCheck('7.4'), refusal);

    expect(queryButton('Retry')).toBeOnTheScreen();
  });

  it('can be corrected in its form, keeping its photo and clientId', async () => {
    const { services, server } = await openRefusal(reportWithPhoto);
    const [itemKey] = services.outboxStorage.values.keys();

    await pressControl('Edit and resend');
    await fillField('Where', 'Shower block B');
    await pressControl('Submit report');

    expect(server.records).toMatchObject([
      { description: DESCRIPTION, location: 'Shower block B', photoIds: ['file-1'] },
    ]);
    expect(itemKey).toContain(server.records[0].clientId);
  });

  it('can be corrected after its task and template were removed', async () => {
    const { server, restartApp } = await openRefusal(() => completeCheck('7.4'));
    server.api.handlers['GET /park-work'] = { ...PARK_WORK, tasks: [], versions: [] };
    await restartApp();
    await pressControl('1 item needs attention');

    await pressControl('Edit and resend');
    await fillField('pH', '7.5');
    await pressControl('Review and sign off');
    await pressControl('Sign off');

    expect(server.records).toMatchObject([
      { taskId: 'task-1', templateVersion: 1, answers: [{ value: 7.5 }] },
    ]);
  });

  it('can be discarded after a confirmation', async () => {
    const { services } = await openRefusal(reportIncident);

    await pressControl('Discard');
    await pressControl('Discard for good');

    expect(services.outboxStorage.values.size).toBe(0);
  });

  it.each([
    ['already completed', faults.createRefusal(409, 'task_already_completed')],
    [
      'not available yet',
      () => createErrorResponse(422, 'validation_failed', 'Early.', { completedAt: 'Early.' }),
    ],
  ])('can be kept as an extra record if its task was %s', async (_description, refusal) => {
    const { server } = await openRefusal(() => completeCheck('7.4'), refusal);

    await pressControl('Keep as an extra record');

    expect(server.records).toMatchObject([{ isExtra: true, answers: [{ value: 7.4 }] }]);
  });
});

describe('sending', () => {
  it('shows no banner until a send is slow', async () => {
    const { server } = await renderApp();
    server.selectFault = () => faults.stallRequest;

    await reportIncident();

    expect(server.requests).toHaveLength(1);
    expect(screen.queryByText('Sending 1 item')).toBeNull();
  });

  it('shows upload progress', async () => {
    const { services, server } = await renderApp();
    server.selectFault = () => faults.stallRequest;
    await reportWithPhoto(services);
    services.fileTransfer.uploads[0].onProgress(0.4);
    await advanceApp(BACKLOG_DELAY_MS);

    await pressControl('Sending 1 item');

    expect(screen.getByLabelText('Uploading photo 1 of 1')).toHaveAccessibilityValue({ now: 40 });
  });
});

describe('a list shows an item exactly once', () => {
  const getIncidentRows = () => screen.getAllByRole('button', { name: /Injury/ });

  it('when signal drops between its acknowledgement and the refresh', async () => {
    const { server, setOnline } = await renderApp({ isOnline: false });
    await reportIncident();
    await advanceApp(1000);
    delete server.api.handlers['GET /incidents'];

    await setOnline(true);

    expect(server.records).toHaveLength(1);
    expect(getIncidentRows()).toHaveLength(1);
  });

  it('when the refresh holds it but its acknowledgement was lost', async () => {
    const { server, setOnline } = await renderApp({ isOnline: false });
    await reportIncident();
    server.selectFault = () => faults.loseResponse;
    await setOnline(true);
    await setOnline(false);
    const incident = { ...server.records[0], status: 'open', location: 'From the server' };
    server.api.handlers['GET /incidents'] = buildPage([incident]);

    await setOnline(true);

    expect(await screen.findByText(/From the server/)).toBeOnTheScreen();
    expect(getIncidentRows()).toHaveLength(1);
  });
});
