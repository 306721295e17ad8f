import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildCheckRecord,
  buildParkWork,
  buildRound,
  buildTask,
  DONE_FIELDS,
  PH_ITEM,
  POOL_ASSET,
} from '../../../jest/checkFactories';
import { buildMe, buildPage, buildPark } from '../../../jest/factories';
import { createErrorResponse } from '../../../jest/mockApi';
import { findButton, queryButton } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { AssetTasksSection } from '../../components/checks/AssetTasksSection';
import { ModuleTasksTab } from '../../components/checks/ModuleTasksTab';
import { TaskProgressSkeleton } from '../../components/checks/tasks/TaskProgressSkeleton';
import { TodayControlsSkeleton } from '../../components/checks/today/TodayControlsSkeleton';
import { SkeletonBlock } from '../../components/common/SkeletonBlock';
import { getRoundKey } from '../../utils/tasks';
import { CheckRecordDetailScreen } from './CheckRecordDetailScreen';
import { CheckRecordsScreen } from './CheckRecordsScreen';
import { CheckRoundScreen } from './CheckRoundScreen';
import { CompleteCheckScreen } from './CompleteCheckScreen';
import { TaskEditScreen } from './TaskEditScreen';
import { TaskListScreen } from './TaskListScreen';
import { TodayScreen } from './TodayScreen';

const PoolTasksTab = () => <ModuleTasksTab parkId="park-1" moduleKey="pool_hottub" />;
const PoolAssetTasks = () => <AssetTasksSection asset={POOL_ASSET} />;

function renderWithTasks(component, tasks, options = {}) {
  return renderScreen(component, {
    handlers: { 'GET /park-work': buildParkWork({ tasks }) },
    ...options,
  });
}

describe('Today', () => {
  const [firstTask, ...otherTasks] = buildRound(12);
  const round = [{ ...firstTask, ...DONE_FIELDS }, ...otherTasks];
  const ownTask = buildTask({ templateId: null, title: 'Fix the sign', assigneeId: 'member-1' });

  it('folds a round into one row under its due time, and shows the day’s progress', async () => {
    await renderWithTasks(TodayScreen, [...round, ownTask]);

    expect(await screen.findByText('1 of 12 done')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Due by 12:00' })).toBeOnTheScreen();
    expect(screen.getByText('1 of 13 checks done')).toBeOnTheScreen();
  });

  it('shows skeletons of the progress bar and the chips while loading', async () => {
    const handlers = { 'GET /park-work': () => new Promise(() => {}) };

    await renderScreen(TodayScreen, { handlers });

    await screen.findByRole('progressbar', { name: 'Loading' });
    expect(screen.root.findAllByType(TaskProgressSkeleton)).toHaveLength(1);
    expect(screen.root.findAllByType(TodayControlsSkeleton)).toHaveLength(1);
  });

  it('shows no skeleton after loading has failed', async () => {
    await renderScreen(TodayScreen, {
      handlers: { 'GET /park-work': createErrorResponse(500, 'internal', 'Try again.') },
    });

    await findButton('Retry');

    expect(screen.root.findAllByType(SkeletonBlock)).toHaveLength(0);
  });

  it('lists only assigned tasks under "Mine"', async () => {
    const { user } = await renderWithTasks(TodayScreen, [...round, ownTask]);

    await user.press(await screen.findByRole('checkbox', { name: 'Mine' }));

    expect(screen.getByText('Fix the sign')).toBeOnTheScreen();
    expect(screen.queryByText('Hot tub test')).toBeNull();
  });

  it('finds one asset inside a round', async () => {
    const { user } = await renderWithTasks(TodayScreen, round);
    await user.press(await findButton('Search'));

    await user.type(screen.getByRole('searchbox'), 'tub 7');

    expect(screen.getByRole('button', { name: /Hot tub test/ })).toHaveTextContent(/Hot tub 7/);
  });

  it('adds up all 60 parks of an admin, although the phone holds five', async () => {
    const parks = Array.from({ length: 60 }, (_, index) => buildPark({ id: `park-${index}` }));
    const counts = { openCount: 150, doneCount: 100, skippedCount: 0, overdueCount: 0 };
    const handlers = {
      'GET /park-progress': buildPage(parks.map(({ id }) => ({ parkId: id, ...counts }))),
    };

    await renderScreen(TodayScreen, { me: buildMe({ role: 'admin', parks }), handlers });

    expect(await screen.findByText('6,000 of 15,000 checks done')).toBeOnTheScreen();
  });

  it('continues a round from its first open task', async () => {
    const params = { parkId: 'park-1', roundKey: getRoundKey(firstTask) };
    const { user, navigations } = await renderWithTasks(CheckRoundScreen, round, { params });

    await user.press(await findButton('Continue round'));

    expect(navigations).toMatchObject([{ name: 'CompleteCheck', params: { taskId: round[1].id } }]);
  });
});

describe('a cold start with no signal, six days after the last sync', () => {
  const tasks = [16, 17, 18, 19, 20, 21, 22, 23].flatMap(day => buildRound(1, `2027-07-${day}`));
  const startTime = Date.now();

  afterEach(() => jest.setSystemTime(startTime));

  it.each([
    ['Today', TodayScreen, undefined, 'See all 6'],
    ['the module’s tasks', PoolTasksTab, undefined, 'Due by 12:00'],
    ['the asset’s tasks', PoolAssetTasks, undefined, 'Due today 12:00'],
    ['the overdue list', TaskListScreen, { filter: 'overdue' }, '21 hours late'],
    [
      'the day’s check',
      CompleteCheckScreen,
      { parkId: 'park-1', taskId: tasks[6].id },
      'Review and sign off',
    ],
  ])('shows %s', async (_name, component, params, expectedText) => {
    const { services } = await renderWithTasks(() => null, tasks);
    await waitFor(() =>
      expect([...services.cacheStorage.values.keys()].join()).toContain(':parkWork:'),
    );
    screen.unmount();
    jest.setSystemTime(new Date('2027-07-22T08:00:00Z'));
    services.networkMonitor.setOnline(false);

    await renderScreen(component, { services, params, handlers: { 'GET /me': undefined } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('managing tasks', () => {
  const tasks = buildRound(2, '2027-07-15');
  const listOptions = {
    params: { filter: 'overdue' },
    handlers: {
      'GET /tasks': buildPage(tasks, { totalCount: 2 }),
      'POST /tasks/skip': ({ body }) => ({ skippedCount: 2, clientId: body.clientId }),
    },
  };

  it('loads the following pages when selection starts', async () => {
    const listTasks = ({ query }) =>
      query.cursor ? buildPage([tasks[1]]) : buildPage([tasks[0]], { nextCursor: 'page-2' });
    const { user } = await renderScreen(TaskListScreen, {
      ...listOptions,
      role: 'manager',
      handlers: { 'GET /tasks': listTasks },
    });

    await user.press(await findButton('Choose checks to skip'));

    await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(2));
  });

  async function skipAllTasks(user) {
    for (const name of ['Choose checks to skip', 'Select all', 'Skip 2 checks']) {
      await user.press(await findButton(name));
    }
    await user.type(await screen.findByLabelText('Reason'), 'Closed');
    await user.press(screen.getByRole('button', { name: 'Skip' }));
    await screen.findByText('2 checks skipped');
  }

  it('lets a manager skip every overdue task at once', async () => {
    const { user, api } = await renderScreen(TaskListScreen, { ...listOptions, role: 'manager' });

    await skipAllTasks(user);

    expect(api.getRequests('POST /tasks/skip')[0].body.taskIds).toEqual(tasks.map(({ id }) => id));
  });

  it('queues a bulk skip as one item while offline', async () => {
    const { user, services } = await renderScreen(TaskListScreen, {
      ...listOptions,
      role: 'manager',
    });
    await findButton('Choose checks to skip');
    await act(() => services.networkMonitor.setOnline(false));

    await skipAllTasks(user);

    expect(screen.getByText('Offline – 1 item waiting')).toBeOnTheScreen();
    expect(screen.getByText('0 checks · Birch Park')).toBeOnTheScreen();
  });

  it('offers staff no bulk skip', async () => {
    await renderScreen(TaskListScreen, listOptions);

    await screen.findByText('2 checks · Birch Park');
    expect(queryButton('Choose checks to skip')).toBeNull();
  });

  it('sends only the changed fields of a one-off task', async () => {
    const task = buildTask({ templateId: null, title: 'Fix the sign' });
    const { user, api } = await renderScreen(TaskEditScreen, {
      role: 'manager',
      params: { task },
      handlers: { 'PATCH /tasks/task-1': task },
    });
    await user.type(screen.getByLabelText('What needs doing?'), 's');

    await user.press(screen.getByRole('button', { name: 'Save task' }));

    await screen.findByText('Task saved');
    expect(api.getRequests('PATCH /tasks/task-1')[0].body).toEqual({ title: 'Fix the signs' });
  });
});

describe('records', () => {
  const record = buildCheckRecord();
  const readings = [{ completedAt: record.completedAt, value: 8.1, failed: true }];
  const handlers = {
    'GET /check-records': buildPage([record]),
    'GET /check-records/record-1': record,
    'GET /readings': buildPage([{ id: 'ph', checkTitle: record.title, item: PH_ITEM, readings }]),
  };

  it('lists records under a chart of their readings', async () => {
    await renderScreen(CheckRecordsScreen, {
      handlers,
      params: { parkId: 'park-1', moduleKey: 'pool_hottub' },
    });

    expect(await screen.findByLabelText('Chart of 1 reading. 1 out of range.')).toBeOnTheScreen();
    expect(screen.getByText('1 failed')).toBeOnTheScreen();
  });

  it.each([
    ['staff', 0],
    ['manager', 1],
  ])(
    'shows %s a colleague’s answers against their limits, with %d menus',
    async (role, menuCount) => {
      await renderScreen(CheckRecordDetailScreen, {
        role,
        handlers,
        params: { recordId: 'record-1' },
      });

      expect(await screen.findByText('Should be 7.2 to 7.8')).toBeOnTheScreen();
      expect(screen.queryAllByRole('button', { name: 'More actions' })).toHaveLength(menuCount);
    },
  );
});
