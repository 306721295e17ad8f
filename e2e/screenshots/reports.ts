import { createMoreNavigation, pressButtons } from '../support/buttons';
import { openAsset } from '../support/moduleNavigation';
import { defineScenes } from '../support/scenes';

const openReports = createMoreNavigation(/^Reports/);
const openPreview = createMoreNavigation(/^Reports/, 'Preview PDF report');

const TOO_LARGE_ERROR = {
  code: 'report_too_large',
  message:
    'This period has more than 12,000 checks, which is too many for one PDF. Choose a shorter ' +
    'period, a module or an asset, or export the check records as CSV.',
};

// An export is audited, so the previews use an organisation of their own.
defineScenes('reports', [
  { name: 'form', role: 'admin', navigate: openReports },
  { name: 'form-offline', role: 'manager', navigate: openReports, isOffline: true },
  { name: 'modules', role: 'manager', navigate: createMoreNavigation(/^Reports/, /^Module/) },
  {
    name: 'asset-custom-period',
    role: 'manager',
    async navigate({ page }) {
      await openAsset(page, 'Pools', 'Hot tub 1');
      await pressButtons(page, 'More actions', 'Create a report');
      await page.getByRole('radio', { name: 'Custom' }).click();
    },
  },
  {
    name: 'preview',
    role: 'emptyOrganisation',
    async navigate({ page }) {
      await openPreview({ page });
      await page.getByAltText('Page 1').waitFor();
    },
  },
  {
    name: 'preview-loading',
    role: 'emptyOrganisation',
    prepare: ({ phone }) => phone.stallRequests('/reports'),
    navigate: openPreview,
  },
  {
    name: 'preview-error',
    role: 'emptyOrganisation',
    prepare: ({ phone }) => phone.failRequests('/reports'),
    navigate: openPreview,
  },
  {
    name: 'preview-too-large',
    role: 'emptyOrganisation',
    prepare: ({ page }) =>
      page.route(/\/api\/reports\//, route =>
        route.fulfill({ status: 422, json: TOO_LARGE_ERROR }),
      ),
    navigate: openPreview,
  },
]);
