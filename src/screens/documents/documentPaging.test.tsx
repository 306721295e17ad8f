import { screen, waitFor } from '@testing-library/react-native';
import { buildDocument, buildExpiryCounts, buildExpiryPage } from '../../../jest/documentFactories';
import { createErrorResponse } from '../../../jest/mockApi';
import { findButton } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { DocumentsScreen } from './DocumentsScreen';

const dataSheet = buildDocument({
  id: 'sheet',
  title: 'Chlorine granules',
  category: 'coshh_data_sheet',
});
const SERVER_ERROR = createErrorResponse(500, 'internal_error', 'Something went wrong.');

function renderDocuments(listDocuments, options = {}) {
  return renderScreen(DocumentsScreen, {
    handlers: { 'GET /documents': listDocuments },
    ...options,
  });
}

describe('a list of two pages', () => {
  const firstPage = buildExpiryPage([buildDocument()], { nextCursor: 'next' });
  const listWithSecondPage =
    secondPage =>
    ({ query }) =>
      query.cursor ? secondPage : firstPage;

  async function saveBothPages() {
    const { services } = await renderDocuments(listWithSecondPage(buildExpiryPage([dataSheet])));
    await screen.findByText(dataSheet.title);
    screen.unmount();
    return services;
  }

  it('is saved in full', async () => {
    const services = await saveBothPages();

    await renderDocuments(undefined, { services });

    expect(await screen.findByText(dataSheet.title)).toBeOnTheScreen();
  });

  it('stays saved in full when a refresh loads only its first page', async () => {
    const services = await saveBothPages();
    const { api } = await renderDocuments(listWithSecondPage(SERVER_ERROR), { services });
    await waitFor(() => expect(api.getRequests('GET /documents').length).toBeGreaterThan(1));
    screen.unmount();

    await renderDocuments(undefined, { services });

    expect(await screen.findByText(dataSheet.title)).toBeOnTheScreen();
  });
});

describe('a list that is too long to save', () => {
  const documents = Array.from({ length: 100 }, (_, index) => buildDocument({ id: `id-${index}` }));
  const savedPart = buildExpiryPage(documents, {
    nextCursor: 'next',
    counts: buildExpiryCounts({ expired: 7, valid: 123 }),
  });

  async function filterByCategory(filteredResponse) {
    const { user } = await renderDocuments(({ query }) =>
      query.category ? filteredResponse : savedPart,
    );
    await user.press(await screen.findByRole('checkbox', { name: 'COSHH sheets' }));
  }

  it('is filtered by the server', async () => {
    await filterByCategory(buildExpiryPage([dataSheet]));

    expect(await screen.findByText(dataSheet.title)).toBeOnTheScreen();
  });

  it('shows no empty state when a search with no results is cleared', async () => {
    const { api, user } = await renderDocuments(({ query }) =>
      query.search ? buildExpiryPage([]) : savedPart,
    );
    await user.press(await findButton('Search'));
    await user.paste(screen.getByRole('searchbox'), 'zebra');
    await waitFor(() =>
      expect(api.getRequests('GET /documents').at(-1).query.search).toBe('zebra'),
    );
    await screen.findByText('No results');

    await user.clear(screen.getByRole('searchbox'));

    expect(screen.queryByText('No documents yet')).toBeNull();
  });

  it('says that it is incomplete, and keeps its counts, if the server cannot filter it', async () => {
    await filterByCategory(SERVER_ERROR);

    expect(await screen.findByText(/Only part of this list/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Expired: 7' })).toBeOnTheScreen();
  });
});
