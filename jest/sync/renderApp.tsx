import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { App } from '../../src/App';
import { buildMe, buildPage } from '../factories';
import { advanceTime } from './FakePhone';
import { FakeServer } from './FakeServer';
import { PARK_WORK } from './submissions';

export const DESCRIPTION = 'A guest slipped on a wet step.';

/** Advances the clock inside `act`, so that the screens render what the engine did. */
export function advanceApp(durationMs = 0) {
  return act(() => advanceTime(durationMs));
}

/** Renders the whole app for "user-1", whose park has one pool check due today. */
export async function renderApp({ isOnline = true, handlers = {} } = {}) {
  const services = createFakeServices();
  services.tokenStore.credentials = { userId: 'user-1', token: 'token-user-1' };
  const server = new FakeServer(services, {
    'GET /me': buildMe(),
    'GET /park-work': PARK_WORK,
    'GET /incidents': buildPage(),
    ...handlers,
  });
  services.networkMonitor.setOnline(isOnline);

  async function launchApp() {
    render(<App services={services} />);
    await advanceApp();
    await screen.findByText('Today', { includeHiddenElements: true });
    await advanceApp();
  }
  await launchApp();

  return {
    services,
    server,
    async restartApp() {
      screen.unmount();
      await launchApp();
    },
    async setOnline(nextIsOnline) {
      act(() => services.networkMonitor.setOnline(nextIsOnline));
      await advanceApp();
    },
  };
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceApp();
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceApp();
}

export async function fillIncidentForm() {
  await pressControl('Incidents');
  await pressControl('Report');
  await pressControl('Injury', 'radio');
  await fillField('What happened?', DESCRIPTION);
}

export async function reportIncident() {
  await fillIncidentForm();
  await pressControl('Submit report');
}

export async function reviewCheck(reading) {
  await pressControl('Today');
  await pressControl(/Pool water test/);
  await fillField('pH', reading);
  await pressControl('Review and sign off');
}

export async function completeCheck(reading = '7.4') {
  await reviewCheck(reading);
  await pressControl('Sign off');
}
