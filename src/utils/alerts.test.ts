import { buildNotification } from '../../jest/notificationFactories';
import { buildAlerts, decodeAlertTarget, findNewNotifications } from './alerts';

const now = new Date('2027-07-16T09:00:00Z');
const createdAt = '2027-07-16T08:59:00.000Z';

describe('findNewNotifications', () => {
  it('returns the unread items that the previous response lacks', () => {
    const seen = buildNotification({ id: 'seen', createdAt });
    const added = buildNotification({ id: 'added', createdAt });

    expect(findNewNotifications([added, seen], [seen], now)).toEqual([added]);
  });

  it.each([
    ['read', { createdAt, read: true }],
    ['an hour old', { createdAt: '2027-07-16T08:00:00.000Z' }],
  ])('leaves out an item that is %s', (_description, overrides) => {
    expect(findNewNotifications([buildNotification(overrides)], [], now)).toEqual([]);
  });
});

describe('buildAlerts', () => {
  it('stores the target in the alert', () => {
    const [alert] = buildAlerts([buildNotification()]);

    expect(decodeAlertTarget(alert)).toMatchObject({ targetType: 'job', targetId: 'job-1' });
  });

  it('replaces more than three alerts with one summary', () => {
    const notifications = ['1', '2', '3', '4'].map(id => buildNotification({ id }));

    expect(buildAlerts(notifications)).toMatchObject([{ title: '4 new notifications' }]);
  });
});
