import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildPage } from '../../../jest/factories';
import { findButton } from '../../../jest/queries';
import { renderScreen } from '../../../jest/render';
import { getPresetRange } from '../../utils/reportPeriods';
import { getParkDate } from '../../utils/time';
import { IconTile } from '../../components/common/IconTile';
import { AuditLogScreen } from '../audit/AuditLogScreen';
import { RecordExportScreen } from './RecordExportScreen';
import { ReportPreviewScreen } from './ReportPreviewScreen';
import { ReportsScreen } from './ReportsScreen';

const scope = { parkId: 'park-1', startsOn: '2027-04-17', endsOn: '2027-07-16' };
const asset = {
  id: 'asset-41',
  name: 'Hot tub 41',
  type: 'Hot tub',
  locationNote: '',
  active: true,
};

function renderAsManager(component, options, handleDownload = _request => ({ status: 200 })) {
  const services = createFakeServices();
  services.fileTransfer.handleDownload = handleDownload;
  return renderScreen(component, { role: 'manager', services, ...options });
}

describe('ReportsScreen', () => {
  const params = { parkId: 'park-1', moduleKey: 'pool_hottub', assetId: asset.id };

  async function renderAssetForm() {
    const handlers = { 'GET /assets': buildPage([asset]), 'GET /assets/asset-41': asset };
    const context = await renderAsManager(ReportsScreen, { params, handlers });
    await screen.findByText('Hot tub 41');
    return context;
  }

  it('previews the chosen period of the asset that it was opened for', async () => {
    const { user, navigations } = await renderAssetForm();

    await user.press(screen.getByRole('radio', { name: '3 months' }));
    await user.press(screen.getByRole('button', { name: 'Preview PDF report' }));

    const expectedScope = { ...params, ...getPresetRange('quarter', getParkDate(Date.now())) };
    expect(navigations).toMatchObject([
      { name: 'ReportPreview', params: { scope: expectedScope, subject: 'Hot tub 41' } },
    ]);
  });

  it('clears the asset when the module changes', async () => {
    const { user } = await renderAssetForm();

    await user.press(screen.getByRole('button', { name: /^Module/ }));
    await user.press(await screen.findByText('Playgrounds'));

    expect(await screen.findByText('All assets')).toBeOnTheScreen();
  });

  it('exports training for the whole park and all dates', async () => {
    const { user, services } = await renderAssetForm();

    await user.press(screen.getByText('Training'));

    await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
    expect(services.fileTransfer.downloads[0].url).toMatch(
      /\/exports\/training-records\?parkId=park-1$/,
    );
  });

  it('disables the CSV exports while offline', async () => {
    const { services } = await renderAssetForm();

    await act(async () => services.networkMonitor.setOnline(false));

    expect(screen.getAllByRole('button', { name: /CSV/, disabled: true })).toHaveLength(4);
  });
});

describe('ReportPreviewScreen', () => {
  const options = { params: { scope, subject: 'Hot tub 41' } };

  it('shares the PDF under the name of its subject and period', async () => {
    const { user, services } = await renderAsManager(ReportPreviewScreen, options);
    await screen.findByTestId('pdf-view');

    await user.press(screen.getByRole('button', { name: 'Share PDF' }));

    expect(services.shareSheet.sharedFiles).toMatchObject([
      { displayName: 'Hot tub 41 report, 17 Apr 2027 to 16 Jul 2027' },
    ]);
  });

  it('removes the PDF on leaving, so that it is never shown again', async () => {
    const { user, services } = await renderAsManager(ReportPreviewScreen, options);
    await screen.findByTestId('pdf-view');

    await user.press(screen.getByRole('button', { name: 'Back' }));

    await waitFor(() => expect(services.fileStore.files.size).toBe(0));
  });

  it('offers CSV when the range is too large', async () => {
    const body = JSON.stringify({ code: 'report_too_large', message: 'Too many checks.' });
    const { user, services } = await renderAsManager(ReportPreviewScreen, options, ({ url }) =>
      url.includes('/exports/check-records') ? { status: 200 } : { status: 422, body },
    );

    await user.press(await findButton('Share as CSV'));

    await waitFor(() =>
      expect(services.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]),
    );
  });
});

describe('RecordExportScreen', () => {
  it('requests the PDF again after a failure', async () => {
    const statuses = [502, 200];
    const params = { recordType: 'incident', recordId: 'incident-1', title: 'Injury' };
    const { user } = await renderAsManager(RecordExportScreen, { params }, () => ({
      status: statuses.shift(),
    }));

    await user.press(await findButton('Retry'));

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });
});

describe('AuditLogScreen', () => {
  async function pressEvent(target) {
    const event = {
      id: 'event-1',
      actorName: 'Lena Górska',
      action: 'created',
      actionText: 'raised the job',
      entityLabel: 'Fix the gate',
      createdAt: '2026-07-16T08:00:00.000Z',
      target,
    };
    const handlers = { 'GET /audit-events': buildPage([event]) };
    const { user, navigations } = await renderAsManager(AuditLogScreen, { handlers });
    await user.press(await screen.findByText('Lena Górska raised the job Fix the gate'));
    return navigations;
  }

  it('opens the record of an event', async () => {
    expect(await pressEvent({ type: 'job', id: 'job-1' })).toEqual([
      { name: 'JobDetail', params: { jobId: 'job-1' } },
    ]);
  });

  it.each([
    [false, 'success'],
    [true, 'danger'],
    // A cached page can lack the flag.
    [undefined, 'success'],
  ])('gives a check with isFailedCheck %p the %s tone', async (isFailedCheck, expectedTone) => {
    const event = {
      id: 'event-1',
      action: 'completed',
      entityType: 'check_record',
      entityLabel: 'Pool water test',
      createdAt: '2026-07-16T08:00:00.000Z',
      target: { type: 'check_record', id: 'record-1' },
      detail: 'Any detail.',
      isFailedCheck,
    };
    const handlers = { 'GET /audit-events': buildPage([event]) };

    await renderAsManager(AuditLogScreen, { handlers });

    const row = await findButton(/Pool water test/);
    expect(row.findByType(IconTile).props.tone).toBe(expectedTone);
  });

  it('filters by a person whom only the server’s search finds', async () => {
    const firstPeople = Array.from({ length: 100 }, (_, index) => ({
      id: `user-${index}`,
      displayName: `Ada ${index}`,
    }));
    const handlers = {
      'GET /audit-events': buildPage(),
      'GET /audit-actors': ({ query }) =>
        query.search
          ? buildPage([{ id: 'user-zoe', displayName: 'Zoë Price' }])
          : buildPage(firstPeople, { nextCursor: 'next' }),
    };
    const { api, user } = await renderAsManager(AuditLogScreen, { handlers });
    await user.press(await findButton('Person'));
    await user.paste(await screen.findByRole('searchbox'), 'zoe');

    await user.press(await screen.findByText('Zoë Price'));

    await waitFor(() =>
      expect(api.getRequests('GET /audit-events').at(-1).query.actorId).toBe('user-zoe'),
    );
  });

  it('opens nothing for a record that no longer exists', async () => {
    expect(await pressEvent(null)).toEqual([]);
  });
});
