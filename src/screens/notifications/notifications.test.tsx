import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildNotification, buildNotificationPage } from '../../../jest/notificationFactories';
import { renderScreen } from '../../../jest/render';
import { AlertSettings } from '../../components/notifications/AlertSettings';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { NotificationsScreen } from './NotificationsScreen';

function renderWithUnreadItem(component) {
  const unread = { ...buildNotification() };
  const older = buildNotification({
    id: 'older',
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
  });
}

it('announces the unread count on the bell', async () => {
  await renderWithUnreadItem(NotificationBell);

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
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

  it('marks all items read', async () => {
    const { user } = await renderWithUnreadItem(NotificationsScreen);

    await user.press(await screen.findByRole('button', { name: 'Mark all read' }));

    expect(await screen.findByText('You’re up to date')).toBeOnTheScreen();
  });
});

describe('AlertSettings', () => {
  it.each([
    ['granted', 'Allowed'],
    ['denied', 'Open settings'],
  ])('after permission is %s, shows "%s"', async (promptAnswer, expectedText) => {
    const services = createFakeServices();
    Object.assign(services.notifier, { permission: 'undetermined', promptAnswer });
    const { user } = await renderScreen(AlertSettings, { services });

    await user.press(await screen.findByRole('button', { name: 'Turn on alerts' }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
