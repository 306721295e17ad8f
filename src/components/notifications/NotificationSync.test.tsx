import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildParkWork, buildTask } from '../../../jest/checkFactories';
import { buildMe } from '../../../jest/factories';
import { buildNotification, buildNotificationPage } from '../../../jest/notificationFactories';
import { createSignedInPhone, renderScreen } from '../../../jest/render';
import { buildSubmission } from '../../../jest/sync/submissions';
import { api } from '../../api/generatedApi';
import { App } from '../../App';
import { useAppStore } from '../../store/hooks';
import { alertPreferencesChanged } from '../../store/slices/preferencesSlice';
import { submitItem } from '../../sync/outboxActions';
import { buildAlerts } from '../../utils/alerts';
import { NotificationSync } from './NotificationSync';

const task = buildTask({ dueAt: new Date(Date.now() + 2 * 3_600_000).toISOString() });
const mention = buildNotification();
const serverReminder = buildNotification({
  id: 'due',
  kind: 'due',
  title: 'Due soon',
  dueAt: task.dueAt,
});

/** Resolves once the reminder for `task` is scheduled. */
async function renderSync(notifications = []) {
  let store;
  function SyncWithStore() {
    store = useAppStore();
    return <NotificationSync />;
  }
  const context = await renderScreen(SyncWithStore, {
    handlers: {
      'GET /park-work': buildParkWork({ tasks: [task] }),
      'GET /notifications': () => buildNotificationPage(notifications),
    },
  });
  const { notifier } = context.services;
  await waitFor(() => expect(notifier.scheduledItems.size).toBe(1));
  const dispatch = action => act(async () => store.dispatch(action));

  /** Refetches with `added` in the list, and resolves to the titles of the resulting alerts. */
  async function receiveNotifications(...added) {
    notifications.unshift(...added);
    await dispatch(api.util.invalidateTags(['Notifications']));
    await waitFor(() => expect(notifier.displayedItems).not.toEqual([]));
    return notifier.displayedItems.map(item => item.title);
  }

  return { ...context, notifier, dispatch, receiveNotifications };
}

describe('scheduled reminders', () => {
  it('are cancelled while the sign-off waits in the outbox', async () => {
    const { notifier, dispatch } = await renderSync();

    await dispatch(submitItem(buildSubmission('checkRecord')));

    await waitFor(() => expect(notifier.scheduledItems.size).toBe(0));
  });

  it('are cancelled when the user switches them off', async () => {
    const { notifier, dispatch } = await renderSync();

    await dispatch(alertPreferencesChanged({ hasReminderAlerts: false }));

    await waitFor(() => expect(notifier.scheduledItems.size).toBe(0));
  });
});

describe('alerts', () => {
  it('cover new notifications, and not those of the first response', async () => {
    const { receiveNotifications } = await renderSync([buildNotification({ id: 'existing' })]);

    expect(await receiveNotifications(mention)).toEqual([mention.title]);
  });

  it('leave out a reminder that the phone scheduled itself', async () => {
    const { receiveNotifications } = await renderSync();

    expect(await receiveNotifications(serverReminder, mention)).toEqual([mention.title]);
  });

  it('include a reminder that the phone did not schedule', async () => {
    const { receiveNotifications } = await renderSync();

    const titles = await receiveNotifications({ ...serverReminder, parkId: 'park-2' });

    expect(titles).toEqual(['Due soon']);
  });

  it('leave out the kinds that the user has switched off', async () => {
    const { dispatch, receiveNotifications } = await renderSync();
    await dispatch(alertPreferencesChanged({ hasActivityAlerts: false }));

    const titles = await receiveNotifications({ ...serverReminder, parkId: 'park-2' }, mention);

    expect(titles).toEqual(['Due soon']);
  });
});

describe('a tap on an alert', () => {
  it('opens the linked item and marks it read', async () => {
    const { notifier, navigations, api: server, receiveNotifications } = await renderSync();
    await receiveNotifications(mention);

    await act(async () => notifier.fireReceived(notifier.displayedItems[0]));

    expect(navigations).toMatchObject([{ name: 'JobDetail', params: { jobId: 'job-1' } }]);
    await waitFor(() =>
      expect(server.getRequests(`PATCH /notifications/${mention.id}`)).toHaveLength(1),
    );
  });

  it('opens a support reply when it launches the app for a user with no organisation', async () => {
    const services = createFakeServices();
    createSignedInPhone({ services, me: buildMe({ member: null, organisation: null, parks: [] }) });
    const [alert] = buildAlerts([buildNotification({ targetType: 'support_ticket' })]);
    services.notifier.fireReceived(alert);

    render(<App services={services} />);

    expect(await screen.findByRole('heading', { name: 'Support request' })).toBeOnTheScreen();
  });
});
