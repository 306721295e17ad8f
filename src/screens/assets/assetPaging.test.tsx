import { act, screen, waitFor } from '@testing-library/react-native';
import { useStore } from 'react-redux';
import { buildParkWork } from '../../../jest/checkFactories';
import { buildAsset } from '../../../jest/dashboardFactories';
import { buildPage } from '../../../jest/factories';
import { createErrorResponse } from '../../../jest/mockApi';
import { findButton, waitForRequestBody } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { buildCheckTemplate, buildStarterTemplate } from '../../../jest/scheduleFactories';
import { api as generatedApi } from '../../api/generatedApi';
import { StarterPreviewScreen } from '../library/StarterPreviewScreen';
import { TemplateEditScreen } from '../templates/TemplateEditScreen';

const ASSETS = ['tub-1', 'tub-2'].map(id => buildAsset({ id, name: id, type: 'Hot tub' }));
const SERVER_ERROR = createErrorResponse(500, 'internal_error', 'Something went wrong.');

function renderStarter(secondPage, { handlers = {}, services = undefined } = {}) {
  return renderScreen(StarterPreviewScreen, {
    services,
    role: 'manager',
    params: { parkId: 'park-1', moduleKey: 'pool_hottub', starterKey: 'hot-tub-test' },
    handlers: {
      'GET /assets': ({ query }) =>
        query.cursor ? secondPage : buildPage([ASSETS[0]], { nextCursor: 'next' }),
      'GET /starter-templates': buildPage([buildStarterTemplate()]),
      'GET /check-templates': buildPage(),
      'POST /check-templates': buildCheckTemplate(),
      ...handlers,
    },
  });
}

describe('a form over two pages of assets', () => {
  it('selects the assets of both pages', async () => {
    const { api, user } = await renderStarter(buildPage([ASSETS[1]]));

    await user.press(await findButton('Add to schedule'));

    const { assetIds } = await waitForRequestBody(api, 'POST /check-templates');
    expect(assetIds).toEqual(['tub-1', 'tub-2']);
  });

  it('shows the error when the second page fails', async () => {
    await renderStarter(SERVER_ERROR);

    expect(await findButton('Retry')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add to schedule' })).toBeNull();
  });

  it('uses the offline copy when the second page fails', async () => {
    const { api, user } = await renderStarter(SERVER_ERROR, {
      handlers: { 'GET /park-work': buildParkWork({ assets: ASSETS }) },
    });

    await user.press(await findButton('Add to schedule'));

    const { assetIds } = await waitForRequestBody(api, 'POST /check-templates');
    expect(assetIds).toEqual(['tub-1', 'tub-2']);
  });

  it('uses the list that was saved whole when the second page fails', async () => {
    const { services } = await renderStarter(buildPage([ASSETS[1]]));
    await findButton('Add to schedule');
    screen.unmount();
    const { api, user } = await renderStarter(SERVER_ERROR, { services });

    await user.press(await findButton('Add to schedule'));

    const { assetIds } = await waitForRequestBody(api, 'POST /check-templates');
    expect(assetIds).toEqual(['tub-1', 'tub-2']);
  });
});

it('keeps typed text when a refreshed asset list gains a page', async () => {
  const pages = { first: buildPage([ASSETS[0]]), next: buildPage([ASSETS[1]]) };
  let store;
  function EditScreenWithStore(props) {
    store = useStore();
    return <TemplateEditScreen {...props} />;
  }
  const { api, user } = await renderScreen(EditScreenWithStore, {
    role: 'manager',
    params: { parkId: 'park-1', moduleKey: 'pool_hottub' },
    handlers: { 'GET /assets': ({ query }) => pages[query.cursor ?? 'first'] },
  });
  await user.paste(await screen.findByLabelText('Title'), 'Cover check');
  pages.first = buildPage([ASSETS[0]], { nextCursor: 'next' });

  await act(async () => store.dispatch(generatedApi.util.invalidateTags(['Assets'])));

  await waitFor(() => expect(api.getRequests('GET /assets')).toHaveLength(3));
  expect(await screen.findByDisplayValue('Cover check')).toBeOnTheScreen();
});
