import { screen, waitFor } from '@testing-library/react-native';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

/** Resolves to the body of the only request that the mock `api` has received for `route`. */
export async function waitForRequestBody(api, route) {
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  return api.getRequests(route)[0].body;
}
