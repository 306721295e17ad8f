import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** Chooses `instant` in the open date or time picker. */
export function confirmPicker(instant) {
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(instant));
}

/** Resolves to the body of the only request that the mock `api` has received for `route`. */
export async function waitForRequestBody(api, route) {
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  return api.getRequests(route)[0].body;
}
