import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMember, buildPage } from '../../../jest/factories';
import { buildComment, buildJob } from '../../../jest/incidentFactories';
import { findButton } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { jobScreens } from '../../navigation/groups/jobScreens';
import { Stack, STACK_OPTIONS } from '../../navigation/stack';
import { JobDetailScreen } from './JobDetailScreen';
import { JobEditScreen } from './JobEditScreen';
import { JobListScreen } from './JobListScreen';
import { JobsScreen } from './JobsScreen';

const PATCH_ROUTE = 'PATCH /maintenance-jobs/job-1';
const manager = buildMember({ id: 'member-2', displayName: 'Dylan Morgan', role: 'manager' });

const getBodies = (api, route) => api.getRequests(route).map(request => request.body);

function JobStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Jobs" component={JobsScreen} />
      {jobScreens}
    </Stack.Navigator>
  );
}

async function renderJob(overrides = {}, component = JobDetailScreen) {
  const job = buildJob(overrides);
  const result = await renderScreen(component, {
    params: { jobId: job.id },
    handlers: {
      'GET /maintenance-jobs/job-1': job,
      [PATCH_ROUTE]: job,
      'GET /comments': buildPage([buildComment({ authorId: 'user-1' })]),
      'GET /members': buildPage([manager, buildMember()]),
    },
  });
  await screen.findByText('Birch Park');
  return result;
}

describe('the list', () => {
  it('requests the member’s own jobs for Mine', async () => {
    const { api, user } = await renderScreen(JobListScreen, {
      params: {},
      handlers: { 'GET /maintenance-jobs': buildPage([buildJob()]) },
    });
    await findButton(/Leaking tap/);

    await user.press(screen.getByRole('checkbox', { name: 'Mine' }));

    await findButton(/Leaking tap/);
    expect(api.getRequests('GET /maintenance-jobs').pop().query).toEqual({
      assigneeId: 'member-1',
    });
  });

  it('shows and opens a fault reported offline', async () => {
    const { services, user } = await renderScreen(JobStack);
    await act(async () => services.networkMonitor.setOnline(false));
    await user.press(await findButton('Report a fault'));
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Broken gate');
    await user.press(await findButton('Raise job'));

    const row = await findButton(/Broken gate/);
    expect(row).toHaveTextContent(/Waiting/);
    await user.press(row);

    expect(await screen.findByText(/This is saved on your phone/)).toBeVisible();
  });
});

describe('the detail', () => {
  it('assigns an unassigned job to whoever starts it', async () => {
    const { api, user } = await renderJob();

    await user.press(await findButton('Start job'));

    const expectedBody = { status: 'in_progress', assigneeId: 'member-1' };
    await waitFor(() => expect(getBodies(api, PATCH_ROUTE)).toEqual([expectedBody]));
  });

  it('shows who finished the job and when', async () => {
    const completedAt = '2027-07-15T13:05:00.000Z';

    await renderJob({ status: 'done', completedByName: 'Sam Price', completedAt });

    expect(screen.getByText('Sam Price · Yesterday 14:05')).toBeVisible();
  });

  it('opens the check that raised the job', async () => {
    const source = { sourceRecordId: 'record-1', sourceRecordTitle: 'Pool water test' };
    const { navigations, user } = await renderJob(source);

    await user.press(await findButton(/Pool water test/));

    expect(navigations).toMatchObject([
      { name: 'CheckRecordDetail', params: { recordId: 'record-1' } },
    ]);
  });

  it('sends only the changed fields of an edit', async () => {
    const { api, user } = await renderJob({ createdBy: 'user-1' }, JobEditScreen);
    await user.press(screen.getByRole('radio', { name: 'Urgent' }));

    await user.press(await findButton('Save changes'));

    await waitFor(() => expect(getBodies(api, PATCH_ROUTE)).toEqual([{ priority: 'urgent' }]));
  });
});

describe('the thread', () => {
  it('shows a new comment without a refresh by the user', async () => {
    const { api } = await renderJob();
    await screen.findByText('Part ordered.');
    api.handlers['GET /comments'] = buildPage([buildComment({ body: 'Part fitted.' })]);

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(await screen.findByText('Part fitted.')).toBeVisible();
  });

  it('sends the id of a member picked after @', async () => {
    const { api, user } = await renderJob();
    await user.press(await findButton('Mention someone'));
    await user.press(await findButton('Mention Dylan Morgan'));

    await user.press(await findButton('Send comment'));

    const expectedBody = { body: '@Dylan Morgan ', mentionIds: ['member-2'] };
    await waitFor(() => expect(getBodies(api, 'POST /comments')).toMatchObject([expectedBody]));
  });

  it('resends the same text and clientId after a network failure', async () => {
    const { api, user } = await renderJob();
    fireEvent.changeText(screen.getByLabelText('Write a comment'), 'On my way.');
    await user.press(await findButton('Send comment'));
    await screen.findByText(/We couldn’t reach Pitchwarden/);

    await user.press(await findButton('Send comment'));

    await waitFor(() => expect(getBodies(api, 'POST /comments')).toHaveLength(2));
    const [firstBody, secondBody] = getBodies(api, 'POST /comments');
    expect(secondBody).toEqual({ ...firstBody, body: 'On my way.' });
  });

  it('says that commenting needs a connection before the user types', async () => {
    const { services } = await renderJob();

    await act(async () => services.networkMonitor.setOnline(false));

    expect(screen.getByText('You need a connection to comment.')).toBeVisible();
    expect(screen.queryByLabelText('Write a comment')).toBeNull();
  });
});
