import { screen } from '@testing-library/react-native';
import { buildMe, buildPage, buildPark } from './factories';
import { waitForRequestBody } from './queries';
import { renderScreen } from './render';

const ASSETS = [
  { id: 'tub-1', name: 'Hot tub 1', type: 'hot tub', active: true },
  { id: 'pool-1', name: 'Indoor pool', type: 'Pool', active: true },
];
const OTHER_PARK_ASSETS = ASSETS.map(asset => ({ ...asset, id: `other-${asset.id}` }));

const COMMON_HANDLERS = {
  'GET /assets': ({ query }) => buildPage(query.parkId === 'park-1' ? ASSETS : OTHER_PARK_ASSETS),
  'GET /members': buildPage(),
};

/** Renders `component` for a manager of two parks, each of which has a hot tub and a pool. */
export async function openScheduleScreen(component, handlers, params = {}) {
  const { api, user } = await renderScreen(component, {
    me: buildMe({ role: 'manager', parks: [buildPark(), buildPark({ id: 'park-2' })] }),
    params: { parkId: 'park-1', moduleKey: 'pool_hottub', ...params },
    handlers: { ...COMMON_HANDLERS, ...handlers },
  });
  return {
    pressControl: async (name, role = 'button') =>
      user.press(await screen.findByRole(role, { name })),
    fillField: async (label, text) => user.paste(await screen.findByLabelText(label), text),
    waitForBody: route => waitForRequestBody(api, route),
  };
}
