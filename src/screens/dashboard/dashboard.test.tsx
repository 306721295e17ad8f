import { act, screen } from '@testing-library/react-native';
import {
  buildComplianceBreakdown,
  buildDashboard,
  buildParkSummary,
} from '../../../jest/dashboardFactories';
import { buildMe, buildPark } from '../../../jest/factories';
import { findButton } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { createSyncFixture } from '../../../jest/sync/FakePhone';
import { PARK_WORK } from '../../../jest/sync/submissions';
import { ComplianceScreen } from './ComplianceScreen';
import { DashboardScreen } from './DashboardScreen';

const parkId = 'park-1';

function renderDashboard(summaries = [buildParkSummary()], { role = 'admin', ...options } = {}) {
  const parks = summaries.map(({ id, name }) => buildPark({ id, name }));
  const handlers = { 'GET /dashboard': buildDashboard(summaries) };
  return renderScreen(DashboardScreen, { me: buildMe({ role, parks }), handlers, ...options });
}

describe('DashboardScreen', () => {
  it.each([
    [/^Birch Park/, 'ModuleGrid', {}],
    [/Compliance, last 30 days/, 'Compliance', {}],
    ['Overdue: 2', 'TaskList', { filter: 'overdue' }],
    ['Open incidents: 1', 'IncidentList', { isOpenOnly: true }],
    ['Docs expiring: 3', 'Documents', { expiryStatus: 'expiring' }],
    ['1 document has expired', 'Documents', { expiryStatus: 'expired' }],
  ])('navigates from %s to %s', async (buttonName, name, params) => {
    const { user, navigations } = await renderDashboard();

    await user.press(await findButton(buttonName));

    expect(navigations).toMatchObject([{ name, params: { parkId, ...params } }]);
  });

  it.each([
    ['incident', 'Open incidents: 2'],
    ['checkRecord', /10 more due today/],
  ])('counts a waiting %s at once', async (kind, expectedName) => {
    const { phone } = await createSyncFixture({ isOnline: false });
    await phone.submit(kind);
    phone.kill();

    await renderDashboard(undefined, { services: phone.services });
    act(() => phone.services.networkMonitor.setOnline(true));

    expect(await findButton(expectedName)).toBeVisible();
  });

  it.each([
    ['incident', 'Open incidents: 1'],
    ['checkRecord', /1 more due today/],
  ])('counts once a stored %s whose acknowledgement was lost', async (kind, expectedName) => {
    const { phone } = await createSyncFixture({ isOnline: false });
    const ownIncidentClientIds = [await phone.submit(kind)];
    phone.kill();
    const [task] = PARK_WORK.tasks;
    const handlers = {
      'GET /dashboard': buildDashboard([
        buildParkSummary({ ownIncidentClientIds, dueTodayCount: 1 }),
      ]),
      'GET /park-work': {
        ...PARK_WORK,
        tasks: [
          { ...task, status: 'done' },
          { ...task, id: 'task-2' },
        ],
      },
    };

    await renderDashboard(undefined, { services: phone.services, handlers });
    act(() => phone.services.networkMonitor.setOnline(true));

    expect(await findButton(expectedName)).toBeVisible();
  });

  it.each([
    ['admin', 1],
    ['staff', 0],
  ])('shows an %s with no parks %i button to add one', async (role, expectedCount) => {
    await renderDashboard([], { role });

    await screen.findByText('No parks yet');

    expect(screen.queryAllByRole('button', { name: 'Add your first park' })).toHaveLength(
      expectedCount,
    );
  });

  it('finds one of 60 parks by a postcode typed without its space', async () => {
    const summaries = Array.from({ length: 60 }, (_, index) =>
      buildParkSummary({ id: `park-${index}`, name: `Park ${index}`, postcode: `TR${index} 4AS` }),
    );
    const { user } = await renderDashboard(summaries);

    await user.paste(screen.getByLabelText('Search parks'), 'tr594as');

    expect(await findButton(/^Park \d+,/)).toHaveTextContent(/Park 59/);
  });

  it('suggests only another search when no park matches', async () => {
    const summaries = Array.from({ length: 10 }, (_, index) =>
      buildParkSummary({ id: `park-${index}` }),
    );
    const { user } = await renderDashboard(summaries);

    await user.paste(screen.getByLabelText('Search parks'), 'Seaview');

    expect(await screen.findByText('Try a different search.')).toBeOnTheScreen();
  });
});

describe('ComplianceScreen', () => {
  const handlers = { 'GET /compliance': buildComplianceBreakdown() };
  const renderBreakdown = () => renderScreen(ComplianceScreen, { params: { parkId }, handlers });

  it('states the formula with the park’s numbers', async () => {
    await renderBreakdown();

    expect(
      await screen.findByLabelText('47 done divided by 47 done + 2 overdue + 1 skipped is 94%'),
    ).toBeVisible();
  });

  it('opens the list behind a count', async () => {
    const { user, navigations } = await renderBreakdown();

    await user.press(await findButton(/^Overdue/));

    expect(navigations).toMatchObject([{ name: 'TaskList', params: { parkId, filter: 'missed' } }]);
  });
});
