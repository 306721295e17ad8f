import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildFileBytes } from '../../../dev/fakes/fileBytes';
import { buildDocument, buildExpiryCounts, buildExpiryPage } from '../../../jest/documentFactories';
import { buildPage } from '../../../jest/factories';
import { confirmPicker, findButton, queryButton } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { CoverageLink } from '../../components/documents/CoverageLink';
import { DocumentCoverageScreen } from './DocumentCoverageScreen';
import { DocumentDetailScreen } from './DocumentDetailScreen';
import { DocumentEditScreen } from './DocumentEditScreen';
import { DocumentsScreen } from './DocumentsScreen';
import { DocumentUploadScreen } from './DocumentUploadScreen';

const gasRecord = buildDocument();
const dataSheet = buildDocument({
  id: 'document-2',
  title: 'Chlorine granules',
  moduleKey: 'coshh',
  category: 'coshh_data_sheet',
  expiresOn: null,
});
const GAS_SCOPE = { parkId: 'park-1', moduleKey: 'gas' };

function renderDocumentScreen(component, { handlers = {}, ...options } = {}) {
  const services = createFakeServices();
  services.fileTransfer.handleDownload = () => ({ status: 200, bytes: buildFileBytes('pdf') });
  services.fileTransfer.handleUpload = () => ({ status: 201, body: '{"fileId":"file-2"}' });
  services.documentPicker.queueFiles({ bytes: buildFileBytes('pdf'), name: 'gas_record.pdf' });
  return renderScreen(component, {
    role: 'manager',
    services,
    params: { documentId: gasRecord.id },
    handlers: {
      'GET /documents': buildExpiryPage([gasRecord, dataSheet]),
      'GET /documents/document-1': { ...gasRecord, versions: [gasRecord] },
      'POST /documents': gasRecord,
      'PATCH /documents/document-1': gasRecord,
      ...handlers,
    },
    ...options,
  });
}

describe('the list', () => {
  it('filters a complete list without another request', async () => {
    const { api, user } = await renderDocumentScreen(DocumentsScreen);

    await user.press(await screen.findByRole('checkbox', { name: 'Expiring soon: 1' }));

    expect(screen.getByText('25 days left')).toBeOnTheScreen();
    expect(screen.queryByText(dataSheet.title)).toBeNull();
    expect(api.getRequests('GET /documents')).toHaveLength(1);
  });

  it('keeps the expiry filter when "All" clears the category', async () => {
    const { user } = await renderDocumentScreen(DocumentsScreen);
    await user.press(await screen.findByRole('checkbox', { name: 'Expiring soon: 1' }));
    await user.press(screen.getByRole('checkbox', { name: 'Certificates' }));

    await user.press(screen.getByRole('checkbox', { name: 'All' }));

    expect(screen.getByRole('checkbox', { name: 'All' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Expiring soon: 1' })).toBeChecked();
  });

  it('filters a search by expiry status', async () => {
    const { user } = await renderDocumentScreen(DocumentsScreen);
    await user.press(await findButton('Search'));
    await user.paste(screen.getByRole('searchbox'), 'chlorine');
    await screen.findByText(dataSheet.title);

    await user.press(screen.getByRole('checkbox', { name: 'Expired' }));

    expect(screen.queryByText(dataSheet.title)).toBeNull();
  });

  it('lists an opened document when the list was never saved and the server is unreachable', async () => {
    const { services } = await renderDocumentScreen(DocumentDetailScreen);
    await screen.findByTestId('pdf-view');
    screen.unmount();

    await renderScreen(DocumentsScreen, { role: 'manager', services });

    expect(await screen.findByText(gasRecord.title)).toBeOnTheScreen();
  });

  it('offers staff no upload', async () => {
    await renderDocumentScreen(DocumentsScreen, { role: 'staff' });
    await screen.findByText(gasRecord.title);

    expect(queryButton('Upload')).toBeNull();
  });
});

describe('the viewer', () => {
  it('offers to share a PDF that cannot be displayed', async () => {
    const { services, user } = await renderDocumentScreen(DocumentDetailScreen);
    fireEvent(await screen.findByTestId('pdf-view'), 'error');

    await user.press(await findButton('Share to another app'));

    expect(services.shareSheet.sharedFiles).toMatchObject([{ displayName: gasRecord.title }]);
  });

  it('is read-only for staff', async () => {
    await renderDocumentScreen(DocumentDetailScreen, { role: 'staff' });
    await screen.findByTestId('pdf-view');

    expect(queryButton(/Renew|More actions/)).toBeNull();
  });
});

describe('the upload form', () => {
  async function renderFormWithFile(params = GAS_SCOPE) {
    const phone = await renderDocumentScreen(DocumentUploadScreen, { params });
    await phone.user.press(await findButton(/Choose a file/));
    await screen.findByDisplayValue('Gas record');
    return phone;
  }

  it('saves the file with a suggested title and a one-tap expiry', async () => {
    const { api, user } = await renderFormWithFile();

    await user.press(screen.getByRole('checkbox', { name: '1 year' }));
    await user.press(await findButton('Save document'));

    expect(api.getRequests('POST /documents')).toMatchObject([
      { body: { ...GAS_SCOPE, title: 'Gas record', fileId: 'file-2', expiresOn: '2028-07-16' } },
    ]);
  });

  it('leaves no staged copy on the phone after saving', async () => {
    const { services, user } = await renderFormWithFile();

    await user.press(await findButton('Save document'));

    await screen.findByText('Previous screen');
    expect([...services.fileStore.files.keys()]).toEqual([]);
  });

  it('clears the asset when the module changes', async () => {
    const { api, user } = await renderFormWithFile({ ...GAS_SCOPE, assetId: 'asset-1' });

    await user.press(await findButton('Module: Gas safety'));
    await user.press(await screen.findByRole('radio', { name: 'Playgrounds' }));
    await findButton('Module: Playgrounds');
    await user.press(await findButton('Save document'));

    expect(api.getRequests('POST /documents')).toMatchObject([{ body: { assetId: null } }]);
  });

  it('flags an expiry before the issue date while the form is still incomplete', async () => {
    const { user } = await renderDocumentScreen(DocumentUploadScreen, { params: {} });

    await user.press(await findButton(/^Expiry date/));
    confirmPicker('2027-07-15');

    expect(await screen.findByText(/on or after the issue date/)).toBeOnTheScreen();
  });

  it('sends nothing while offline', async () => {
    const { services, user } = await renderFormWithFile();
    act(() => services.networkMonitor.setOnline(false));

    await user.press(await findButton('Save document'));

    expect(await findButton('Save document')).toBeDisabled();
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(services.fileTransfer.uploads).toEqual([]);
  });

  describe('during an upload', () => {
    let api, user;
    beforeEach(async () => {
      const phone = await renderFormWithFile();
      ({ api, user } = phone);
      phone.services.fileTransfer.handleUpload = request =>
        new Promise(() => request.onProgress(0.4));
      await user.press(await findButton('Save document'));
      await screen.findByText('40%');
    });

    it('keeps the input and saves nothing after Cancel', async () => {
      await user.press(await findButton('Cancel'));

      expect(await findButton('Save document')).toBeEnabled();
      expect(screen.getByText('gas_record.pdf')).toBeOnTheScreen();
      expect(api.getRequests('POST /documents')).toEqual([]);
    });

    it('asks before closing', async () => {
      await user.press(await findButton('Close'));

      expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });
  });
});

it('sends only the edited fields of a document', async () => {
  const { api, user } = await renderDocumentScreen(DocumentEditScreen);

  await user.press(await screen.findByRole('radio', { name: 'Policy' }));
  await user.press(await findButton('Save document'));

  expect(api.getRequests('PATCH /documents/document-1')[0].body).toEqual({ category: 'policy' });
});

it('requires a new expiry date to renew a document that had one', async () => {
  const params = { documentId: gasRecord.id, isRenewal: true };
  const { user } = await renderDocumentScreen(DocumentEditScreen, { params });

  await user.press(await findButton('Save new version'));

  expect(await screen.findByText('Choose the new expiry date.')).toBeOnTheScreen();
});

it('opens the upload form for an asset that lacks a certificate', async () => {
  const asset = { id: 'asset-1', name: 'Lodge 12', type: 'Lodge', status: 'missing' };
  const counts = buildExpiryCounts({ missing: 1 });
  const { navigations, user } = await renderDocumentScreen(DocumentCoverageScreen, {
    params: GAS_SCOPE,
    handlers: { 'GET /document-coverage': buildPage([asset], { counts }) },
  });

  await user.press(await findButton(/Lodge 12/));

  expect(navigations).toMatchObject([
    { name: 'DocumentUpload', params: { ...GAS_SCOPE, assetId: 'asset-1' } },
  ]);
});

it('counts expired and missing certificates as not covered', async () => {
  const counts = buildExpiryCounts({ expired: 1, missing: 1 });

  await renderDocumentScreen(() => <CoverageLink {...GAS_SCOPE} />, {
    handlers: { 'GET /document-coverage': buildPage([], { counts }) },
  });

  expect(await screen.findByText('2 not covered')).toBeOnTheScreen();
});
