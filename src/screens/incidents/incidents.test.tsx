import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../jest/factories';
import { buildIncident, buildJob } from '../../../jest/incidentFactories';
import { confirmPicker, findButton, queryButton, waitForRequestBody } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { incidentScreens } from '../../navigation/groups/incidentScreens';
import { Stack, STACK_OPTIONS } from '../../navigation/stack';
import { IncidentDetailScreen } from './IncidentDetailScreen';
import { IncidentEditScreen } from './IncidentEditScreen';
import { IncidentListScreen } from './IncidentListScreen';
import { IncidentReportScreen } from './IncidentReportScreen';
import { IncidentsScreen } from './IncidentsScreen';

const PATCH_ROUTE = 'PATCH /incidents/incident-1';

function IncidentStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Incidents" component={IncidentsScreen} />
      {incidentScreens}
    </Stack.Navigator>
  );
}

async function fillRequiredFields(user) {
  await user.press(await screen.findByRole('radio', { name: 'Near miss' }));
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'A branch fell near the path.');
}

async function renderIncident(role, overrides = {}, component = IncidentDetailScreen) {
  const incident = buildIncident(overrides);
  const result = await renderScreen(component, {
    role,
    params: { incidentId: incident.id },
    handlers: {
      'GET /incidents/incident-1': incident,
      [PATCH_ROUTE]: incident,
      'GET /comments': buildPage(),
      'GET /maintenance-jobs': buildPage(),
      'POST /maintenance-jobs': ({ body }) => buildJob(body),
    },
  });
  await screen.findByText('Birch Park');
  return result;
}

describe('the report form', () => {
  it('sends every field through the outbox', async () => {
    const handlers = { 'POST /incidents': ({ body }) => buildIncident(body) };
    const { api, user } = await renderScreen(IncidentReportScreen, { handlers });
    await fillRequiredFields(user);
    fireEvent.changeText(screen.getByLabelText('Where'), 'Top field');
    fireEvent.changeText(screen.getByLabelText('People involved'), 'A dog walker');
    fireEvent.changeText(screen.getByLabelText('Immediate actions'), 'Path closed');
    await user.press(screen.getByRole('radio', { name: 'High' }));
    await user.press(screen.getByRole('switch', { name: 'RIDDOR-reportable' }));

    await user.press(await findButton('Submit report'));

    expect(await waitForRequestBody(api, 'POST /incidents')).toMatchObject({
      parkId: 'park-1',
      type: 'near_miss',
      location: 'Top field',
      people: 'A dog walker',
      actions: 'Path closed',
      severity: 'high',
      riddor: true,
    });
  });

  it('names each missing field', async () => {
    const { user } = await renderScreen(IncidentReportScreen);

    await user.press(await findButton('Submit report'));

    expect(await screen.findByText('Choose the type of incident.')).toBeVisible();
    expect(screen.getByText('Describe what happened in at least 10 characters.')).toBeVisible();
  });

  it('blocks a time in the future', async () => {
    const { api, user } = await renderScreen(IncidentReportScreen);
    await fillRequiredFields(user);
    await user.press(await findButton(/^When/));
    confirmPicker(Date.now() + 120_000);

    await user.press(await findButton('Submit report'));

    expect(await screen.findByText('The time can’t be in the future.')).toBeVisible();
    expect(api.getRequests('POST /incidents')).toEqual([]);
  });
});

describe('the list', () => {
  it('requests only unclosed incidents when opened from a count', async () => {
    const { api } = await renderScreen(IncidentListScreen, {
      params: { parkId: 'park-1', isOpenOnly: true },
      handlers: { 'GET /incidents': buildPage([buildIncident()]) },
    });

    await findButton(/Injury · Pool steps/);

    expect(api.getRequests('GET /incidents')[0].query).toEqual({
      parkId: 'park-1',
      isOpen: 'true',
    });
  });

  it('shows and opens a waiting incident although the list has never loaded', async () => {
    const { services, user } = await renderScreen(IncidentStack);
    await act(async () => services.networkMonitor.setOnline(false));
    await user.press(await findButton('Report'));
    await fillRequiredFields(user);
    await user.press(await findButton('Submit report'));

    const row = await findButton(/Near miss/);
    expect(row).toHaveTextContent(/Waiting/);
    await user.press(row);

    expect(await screen.findByText(/This is saved on your phone/)).toBeVisible();
  });
});

describe('the detail', () => {
  const riddorFields = { riddor: true, riddorDueOn: '2027-07-25' };

  it('offers staff no status action and no RIDDOR deadline', async () => {
    await renderIncident('staff', riddorFields);

    expect(queryButton(/Investigate|Close incident|Record the report/)).toBeNull();
  });

  it('tells other staff that people and photos are withheld', async () => {
    await renderIncident('staff', { reportedBy: 'user-2', people: '', isRedacted: true });

    expect(screen.getByText(/seen only by the reporter, managers and admins/)).toBeVisible();
  });

  it('closes with a closure note', async () => {
    const { api, user } = await renderIncident('manager');
    await user.press(await findButton('Close incident'));
    fireEvent.changeText(await screen.findByLabelText('Closure note'), 'Strips fitted.');

    await user.press(screen.getAllByRole('button', { name: 'Close incident' }).pop());

    const body = await waitForRequestBody(api, PATCH_ROUTE);
    expect(body).toEqual({ status: 'closed', closureNote: 'Strips fitted.' });
  });

  it('offers only export in the menu of a closed incident', async () => {
    const { user } = await renderIncident('manager', { status: 'closed', wasEverClosed: true });

    await user.press(await findButton('More actions'));

    expect(await findButton('Export as PDF')).toBeOnTheScreen();
    expect(queryButton(/Edit incident|Delete incident/)).toBeNull();
  });

  it('shows managers the RIDDOR deadline', async () => {
    await renderIncident('manager', riddorFields);

    expect(screen.getByText('Report by 25 Jul 2027')).toBeVisible();
    expect(screen.getByText('9 days left')).toBeVisible();
  });

  it('records the RIDDOR date and reference', async () => {
    const { api, user } = await renderIncident('manager', riddorFields);
    await user.press(await findButton('Record the report'));
    fireEvent.changeText(await screen.findByLabelText('Reference'), 'A1B2C3');

    await user.press(await findButton('Save'));

    const body = await waitForRequestBody(api, PATCH_ROUTE);
    expect(body).toEqual({ riddorReportedOn: '2027-07-16', riddorReference: 'A1B2C3' });
  });

  it('raises a linked job without the people involved or the photos', async () => {
    const { api, user } = await renderIncident('staff', { photoIds: ['file-1'] });
    await user.press(await findButton('Raise a job'));

    await user.press(await findButton('Raise job'));

    const body = await waitForRequestBody(api, 'POST /maintenance-jobs');
    expect(body).toMatchObject({ sourceIncidentId: 'incident-1', photoIds: [] });
    expect(JSON.stringify(body)).not.toContain('Whitlock');
  });
});

it('sends only the changed fields of an edit', async () => {
  const { api, user } = await renderIncident('staff', {}, IncidentEditScreen);
  fireEvent.changeText(screen.getByLabelText('Where'), 'Deep end');

  await user.press(await findButton('Save changes'));

  expect(await waitForRequestBody(api, PATCH_ROUTE)).toEqual({ location: 'Deep end' });
});
