import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { buildMe, buildMember, buildPage, buildPark } from '../../../jest/factories';
import { createErrorResponse } from '../../../jest/mockApi';
import { findButton, queryButton, waitForRequestBody } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { ErrorBoundary } from '../../components/session/ErrorBoundary';
import { WelcomeCard } from '../../components/team/WelcomeCard';
import { useDraft, useIsDraftSaved } from '../../hooks/useDraft';
import { ParkDetailScreen } from '../parks/ParkDetailScreen';
import { ParkEditScreen } from '../parks/ParkEditScreen';
import { ParksScreen } from '../parks/ParksScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MemberEditScreen } from './MemberEditScreen';
import { MemberInviteScreen } from './MemberInviteScreen';
import { TeamScreen } from './TeamScreen';

const colleague = buildMember({
  id: 'member-2',
  displayName: 'Tom Hart',
  email: 'tom@example.com',
});

const handlers = {
  'GET /members': buildPage([buildMember(), colleague], { activeCount: 2 }),
  'GET /members/member-2': colleague,
  'POST /members': colleague,
  'PATCH /members/member-2': colleague,
  'GET /parks/park-1': buildPark(),
  'PATCH /parks/park-1': buildPark(),
  'GET /incidents': buildPage([{ id: 'incident-1' }]),
  'PATCH /me': buildMe(),
  'DELETE /me': null,
  'DELETE /me/membership': createErrorResponse(409, 'conflict', 'Make someone else an admin.'),
};

const renderAsAdmin = (component, params?) =>
  renderScreen(component, { role: 'admin', handlers, params });

describe('team', () => {
  it('asks the server to search a list that is too long to save', async () => {
    const members = Array.from({ length: 100 }, (_, index) => buildMember({ id: `id-${index}` }));
    const listMembers = ({ query }) =>
      query.search === 'hart'
        ? buildPage([colleague], { activeCount: 1 })
        : buildPage(members, { activeCount: 140, nextCursor: 'next' });
    const { user } = await renderScreen(TeamScreen, {
      role: 'admin',
      handlers: { 'GET /members': listMembers },
    });
    await screen.findByText('140 people');

    await user.paste(screen.getByLabelText(/^Search/), 'hart');

    expect(await screen.findByText('Tom Hart')).toBeOnTheScreen();
  });

  it('searches a complete list on the phone', async () => {
    const { user } = await renderAsAdmin(TeamScreen);
    await screen.findByText('Tom Hart');

    await user.paste(screen.getByLabelText(/^Search/), 'gorska');

    await screen.findByText('1 person');
    expect(screen.getByText('Lena Górska (you)')).toBeOnTheScreen();
    expect(screen.queryByText('Tom Hart')).toBeNull();
  });

  it('shows a manager a member with no way to change or remove them', async () => {
    await renderScreen(MemberDetailScreen, {
      role: 'manager',
      handlers,
      params: { memberId: colleague.id },
    });

    await screen.findByText('tom@example.com');

    expect(queryButton(/Change|Remove/)).toBeNull();
  });

  it('warns about unsent items before a removal', async () => {
    const { user } = await renderAsAdmin(MemberDetailScreen, { memberId: colleague.id });

    await user.press(await findButton('Remove from team'));

    expect(screen.getByText(/anything unsent on their phone will not arrive/)).toBeOnTheScreen();
  });

  it('invites staff to the only park by default', async () => {
    const { user, api } = await renderAsAdmin(MemberInviteScreen);

    await user.paste(screen.getByLabelText('E-mail address'), ' Tom@Example.com');
    await user.press(await findButton('Send invitation'));

    expect(await waitForRequestBody(api, 'POST /members')).toMatchObject({
      email: 'tom@example.com',
      role: 'staff',
      parkIds: ['park-1'],
    });
  });

  it('sends only the changed role', async () => {
    const { user, api } = await renderAsAdmin(MemberEditScreen, { member: colleague });

    await user.press(screen.getByRole('radio', { name: /^Manager/ }));
    await user.press(await findButton('Save changes'));

    expect(await waitForRequestBody(api, 'PATCH /members/member-2')).toEqual({ role: 'manager' });
  });

  it('dismisses the welcome card', async () => {
    const me = buildMe({ member: buildMember({ isWelcomePending: true }) });
    const { user, api } = await renderScreen(WelcomeCard, { me, handlers });

    await user.press(await findButton('Got it'));

    expect(await waitForRequestBody(api, 'PATCH /me')).toEqual({ isWelcomePending: false });
  });
});

describe('parks', () => {
  it('links to the incidents of deleted parks', async () => {
    const { user, navigations } = await renderAsAdmin(ParksScreen);

    await user.press(await findButton(/Incidents from deleted parks/));

    expect(navigations).toMatchObject([{ name: 'IncidentList', params: { isParkDeleted: true } }]);
  });

  it('sends only the changed name', async () => {
    const { user, api } = await renderAsAdmin(ParkEditScreen, { parkId: 'park-1' });

    await user.paste(screen.getByLabelText('Park name'), 'Birch Wood');
    await user.press(await findButton('Save changes'));

    expect(await waitForRequestBody(api, 'PATCH /parks/park-1')).toEqual({ name: 'Birch Wood' });
  });

  it('blocks deletion until the name matches', async () => {
    const { user, api } = await renderAsAdmin(ParkDetailScreen, { parkId: 'park-1' });
    await user.press(await findButton('More actions'));
    await user.press(await findButton('Delete park'));

    await user.paste(await screen.findByLabelText(/^Type the park/), 'Birch');
    await user.press(await findButton('Delete this park'));

    expect(await screen.findByText(/doesn’t match/)).toBeOnTheScreen();
    expect(api.getRequests('DELETE /parks/park-1')).toEqual([]);
  });
});

describe('settings', () => {
  it('switches the summary e-mail off', async () => {
    const { user, api } = await renderAsAdmin(SettingsScreen);

    await user.press(await screen.findByRole('switch', { name: 'Morning summary e-mail' }));

    expect(await waitForRequestBody(api, 'PATCH /me')).toEqual({ wantsSummaryEmail: false });
  });

  it('shows why the last admin cannot leave', async () => {
    const { user } = await renderAsAdmin(SettingsScreen);

    await user.press(await findButton(/Leave organisation/));
    await user.press(await findButton('Leave'));

    expect(await screen.findByText('Make someone else an admin.')).toBeOnTheScreen();
  });

  it('tells a sole member that leaving closes the organisation', async () => {
    const { user } = await renderScreen(SettingsScreen, {
      role: 'admin',
      handlers: { 'GET /members': buildPage([buildMember()]) },
    });

    await user.press(await findButton(/Leave organisation/));

    expect(await findButton('Leave and close')).toBeOnTheScreen();
    expect(screen.getByText(/^You’re the only member, so this closes/)).toBeOnTheScreen();
  });

  it('keeps the closure warning conditional when the member list is unavailable', async () => {
    const { user } = await renderScreen(SettingsScreen, { role: 'admin' });

    await user.press(await findButton(/Leave organisation/));

    expect(await screen.findByText(/^If you’re its only member/)).toBeOnTheScreen();
    expect(queryButton('Leave and close')).toBeNull();
  });

  it('signs out a user with no organisation who deletes their account', async () => {
    const me = buildMe({ member: null, organisation: null, parks: [] });
    const { user, services } = await renderScreen(SettingsScreen, { me, handlers });

    await user.press(await findButton(/Delete my account/));
    await user.press(await findButton('Delete account'));

    await waitFor(() => expect(services.tokenStore.credentials).toBeNull());
  });

  it('erases the outbox of a deleted account', async () => {
    const { user, services } = await renderAsAdmin(SettingsScreen);
    await services.outboxStorage.setItem('outbox:user-1:client-1', '{}');

    await user.press(await findButton(/Delete my account/));
    await user.press(await findButton('Delete account'));

    await waitFor(() => expect(services.outboxStorage.values.size).toBe(0));
  });
});

it('recovers from a render error with the draft intact', async () => {
  function CrashingForm() {
    const draft = useDraft('note');
    if (useIsDraftSaved(draft) && !draft.initialValues) {
      throw new Error('Render failed');
    }
    return <Text onPress={() => draft.save('Typed note')}>{draft.initialValues ?? 'Type'}</Text>;
  }
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { user } = await renderScreen(() => (
    <ErrorBoundary>
      <CrashingForm />
    </ErrorBoundary>
  ));

  await user.press(screen.getByText('Type'));
  await user.press(await findButton('Back to Pitchwarden'));

  expect(screen.getByText('Typed note')).toBeOnTheScreen();
  consoleError.mockRestore();
});
