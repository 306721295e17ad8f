import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { buildMe } from '../jest/factories';
import { createErrorResponse, mockApi } from '../jest/mockApi';
import { findButton } from '../jest/queries';
import { createSignedInPhone } from '../jest/render';
import { App } from './App';

const newUser = buildMe({ member: null, organisation: null, parks: [] });

async function requestCode(handlers) {
  const services = createFakeServices();
  const user = userEvent.setup();
  mockApi(handlers);
  render(<App services={services} />);
  await user.paste(await screen.findByLabelText('E-mail address'), 'lena@example.com');
  await user.press(screen.getByRole('button', { name: 'Send my code' }));
  return { services, user };
}

describe('sign-in', () => {
  it('stores the token when a code is pasted with other text', async () => {
    const credentials = { token: 'new-token', userId: newUser.userId };
    const { services } = await requestCode({
      'POST /auth/code': null,
      'POST /auth/verify': credentials,
      'GET /me': newUser,
    });

    fireEvent.changeText(await screen.findByLabelText('Six-digit code'), 'Code: 123 456');

    await screen.findByRole('heading', { name: 'Create organisation' });
    expect(services.tokenStore.credentials).toEqual(credentials);
  });

  it('shows the server message for a wrong code', async () => {
    const { user } = await requestCode({
      'POST /auth/code': null,
      'POST /auth/verify': createErrorResponse(400, 'invalid_code', 'That code has expired.'),
    });

    await user.paste(await screen.findByLabelText('Six-digit code'), '123456');

    expect(await screen.findByText('That code has expired.')).toBeVisible();
  });

  it('counts time in the background towards the resend delay', async () => {
    await requestCode({ 'POST /auth/code': null });
    await screen.findByText(/^Send a new code in/);

    jest.setSystemTime(Date.now() + 60_000);
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  it('reads a failure to VoiceOver', async () => {
    await requestCode({ 'POST /auth/code': createErrorResponse(429, 'rate_limited', 'Too many.') });

    await screen.findByText('Too many.');

    const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
    expect(announce).toHaveBeenLastCalledWith('Too many.', { queue: true });
  });

  it('shows a retry note when the server is unreachable', async () => {
    await requestCode({});

    expect(await screen.findByText(/Check your signal and try again/)).toBeVisible();
  });

  describe('after a failed health check', () => {
    async function renderOffline() {
      const services = createFakeServices();
      mockApi({ 'POST /auth/code': null });
      render(<App services={services} />);
      await screen.findByLabelText('E-mail address');
      await act(async () => services.networkMonitor.setOnline(false));
    }

    it('shows the retry note before any attempt', async () => {
      await renderOffline();

      expect(screen.getByText(/Check your signal and try again/)).toBeVisible();
    });

    it('still requests a code', async () => {
      const user = userEvent.setup();
      await renderOffline();
      await user.paste(screen.getByLabelText('E-mail address'), 'lena@example.com');

      await user.press(await findButton('Send my code'));

      expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
    });
  });
});

describe('launch', () => {
  it('signs out on a 401', async () => {
    const { services } = createSignedInPhone({
      handlers: { 'GET /me': createErrorResponse(401, 'unauthenticated', 'Signed out.') },
    });

    render(<App services={services} />);

    await screen.findByRole('heading', { name: 'Sign in or sign up' });
    expect(services.tokenStore.credentials).toBeNull();
  });

  it('stays signed in on a 401 from a Wi-Fi login page', async () => {
    const { services } = createSignedInPhone({
      handlers: { 'GET /me': new Response('<html>Log in</html>', { status: 401 }) },
    });

    render(<App services={services} />);

    await findButton('Retry');
    expect(services.tokenStore.credentials).not.toBeNull();
  });

  it('opens from saved data when the server is unreachable', async () => {
    const { services, api } = createSignedInPhone({ me: newUser });
    const firstLaunch = render(<App services={services} />);
    await screen.findByRole('heading', { name: 'Create organisation' });
    firstLaunch.unmount();
    api.handlers = {};

    render(<App services={services} />);

    expect(await screen.findByRole('heading', { name: 'Create organisation' })).toBeVisible();
  });
});
