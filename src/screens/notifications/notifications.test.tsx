import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildParkWork, buildTask } from '../../../jest/checkFactories';
import { buildMe, buildPark } from '../../../jest/factories';
import { buildNotification, buildNotificationPage } from '../../../jest/notificationFactories';
import { findButton } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { AlertSettings } from '../../components/notifications/AlertSettings';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { getTargetRoute } from '../../components/notifications/targetRoute';
import { CheckRoundScreen } from '../checks/CheckRoundScreen';
import { NotificationsScreen } from './NotificationsScreen';

function renderWithUnreadItem(component, options = {}) {
  const unread = { ...buildNotification() };
  const older = buildNotification({
    id: 'older',
    kind: 'overdue',
    title: 'Overdue: Pool water test',
    read: true,
    createdAt: '2025-07-15T23:30:00.000Z',
  });
  const markRead = () => Object.assign(unread, { read: true });
  return renderScreen(component, {
    handlers: {
      'GET /notifications': () => buildNotificationPage([unread, older]),
      'PATCH /notifications/notification-1': markRead,
      'POST /notifications/read': markRead,
    },
    ...options,
  });
}

it('announces the unread count on the bell', async () => {
  await renderWithUnreadItem(NotificationBell);

  expect(await findButton('Notifications, 1 unread')).toBeOnTheScreen();
});

describe('NotificationsScreen', () => {
  it('groups items by their date in London', async () => {
    await renderWithUnreadItem(NotificationsScreen);

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '16 Jul 2025' })).toBeOnTheScreen();
  });

  it('opens the linked item and marks it read', async () => {
    const { user, navigations } = await renderWithUnreadItem(NotificationsScreen);

    await user.press(await screen.findByText('Dylan Morgan mentioned you'));

    expect(navigations).toMatchObject([{ name: 'JobDetail', params: { jobId: 'job-1' } }]);
    expect(await screen.findByText('You’re up to date')).toBeOnTheScreen();
  });

  it('names the park for a member of several', async () => {
    const parks = [buildPark(), buildPark({ id: 'park-2', name: 'Gull Point' })];

    await renderWithUnreadItem(NotificationsScreen, { me: buildMe({ parks }) });

    expect(await screen.findAllByText('Birch Park · Replace the swing chain')).toHaveLength(2);
  });

  it('states the kind of an item once', async () => {
    await renderWithUnreadItem(NotificationsScreen);

    expect(await screen.findAllByText(/Overdue/)).toHaveLength(1);
  });

  it('marks all items read', async () => {
    const { user } = await renderWithUnreadItem(NotificationsScreen);

    await user.press(await findButton('Mark all read'));

    expect(await screen.findByText('You’re up to date')).toBeOnTheScreen();
  });
});

it('opens exactly the checks of a grouped reminder that is due after midnight', async () => {
  const dueAt = '2027-07-16T23:15:00.000Z';
  const tasks = [
    buildTask({ id: 'task-1', title: 'Lock the gates', dueAt }),
    buildTask({ id: 'task-2', title: 'Night patrol', templateId: null, dueAt }),
    buildTask({ id: 'task-3', title: 'Pool water test' }),
  ];
  const { params } = getTargetRoute(
    buildNotification({ kind: 'due', targetType: 'task_list', targetId: 'park-1', dueAt }),
  );

  await renderScreen(CheckRoundScreen, {
    params,
    handlers: { 'GET /park-work': buildParkWork({ tasks }) },
  });

  expect(await screen.findAllByText(/Lock the gates|Night patrol/)).toHaveLength(2);
  expect(screen.queryByText('Pool water test')).toBeNull();
});

describe('AlertSettings', () => {
  it.each([
    ['undetermined', false, 'Turn on alerts'],
    ['denied', false, 'Open settings'],
    ['granted', true, 'Allowed'],
  ])(
    'with permission %s, sets checked and enabled to %s on both switches',
    async (permission, isOn, statusText) => {
      const services = createFakeServices();
      Object.assign(services.notifier, { permission });

      await renderScreen(AlertSettings, { services });
      await screen.findByText(statusText);

      expect(screen.getAllByRole('switch', { checked: isOn, disabled: !isOn })).toHaveLength(2);
    },
  );

  it.each([
    ['granted', 'Allowed'],
    ['denied', 'Open settings'],
  ])('after permission is %s, shows "%s"', async (promptAnswer, expectedText) => {
    const services = createFakeServices();
    Object.assign(services.notifier, { permission: 'undetermined', promptAnswer });
    const { user } = await renderScreen(AlertSettings, { services });

    await user.press(await findButton('Turn on alerts'));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
