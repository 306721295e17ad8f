import { queryRows } from '../../../db/query.js';
import { addCaption, addHeading } from '../../../pdf/blocks.js';
import type { PageLayout } from '../../../pdf/PageLayout.js';
import { addTable, type Cell } from '../../../pdf/table.js';
import { formatCalendarDate, getParkDate } from '../../../utils/time.js';
import type { ActorContext } from '../../auth/actor.js';
import { MODULE_NAMES, type ModuleKey } from '../../modules/moduleKeys.js';
import { EXPIRY_STATUS_NAMES, type ExportedExpiryStatus, formatQuantity } from '../formatting.js';
import type { ReportScope } from '../scope.js';

const STATUS_TONES = {
  expired: 'danger',
  expiring: 'warning',
  valid: 'success',
  replaced: 'neutral',
} as const;

interface Certificate {
  title: string;
  moduleKey: ModuleKey;
  assetName: string | null;
  issuedOn: string;
  expiresOn: string | null;
  status: ExportedExpiryStatus;
  /** The days between the expiry and the renewal's issue. Not positive if they leave no gap. */
  lapseDayCount: number;
}

/**
 * True if `document` is a certificate or has an expiry, and covers module $2 or asset $3. An asset
 * is also covered by the documents of its module that name no asset.
 */
export const IS_CERTIFICATE_IN_SCOPE = `
  document.holder_member_id IS NULL
  AND (document.category = 'certificate' OR document.expires_on IS NOT NULL)
  AND coalesce(document.asset_id = $3,
    document.module_key = coalesce($2, (SELECT module_key FROM assets WHERE id = $3)), true)`;

/** Returns the current certificates, and those replaced since the range began. */
function listCertificates({ db, now }: ActorContext, scope: ReportScope) {
  return queryRows<Certificate>(
    db,
    `SELECT document.title, document.module_key, assets.name AS asset_name, document.issued_on,
       document.expires_on,
       coalesce(renewal.issued_on - document.expires_on - 1, 0) AS lapse_day_count,
       CASE WHEN renewal.id IS NULL THEN get_expiry_status(document.expires_on, $5)
         ELSE 'replaced' END AS status
     FROM documents AS document
     LEFT JOIN documents AS renewal ON renewal.id = document.superseded_by
     LEFT JOIN assets ON assets.id = document.asset_id
     WHERE document.park_id = $1 AND document.deleted_at IS NULL AND ${IS_CERTIFICATE_IN_SCOPE}
       AND (renewal.id IS NULL OR renewal.issued_on > $4)
     ORDER BY renewal.id IS NOT NULL, document.expires_on, document.sort_title`,
    [scope.parkId, scope.moduleKey, scope.assetId, scope.startsOn, getParkDate(now)],
  );
}

function describeLapse(dayCount: number): Cell {
  const text = `Out of date for ${formatQuantity(dayCount, 'day')} before its replacement was issued.`;
  return { text, tone: 'danger', isBold: true };
}

export async function addCertificates(
  layout: PageLayout,
  context: ActorContext,
  scope: ReportScope,
): Promise<void> {
  const certificates = await listCertificates(context, scope);
  addHeading(layout, 'Certificates');
  if (certificates.length === 0) {
    addCaption(layout, 'No certificates are on file.');
    return;
  }
  await addTable(layout, {
    isDense: true,
    columns: [
      { title: 'Document' },
      { title: 'Covers', width: 110 },
      { title: 'Issued', width: 62 },
      { title: 'Expires', width: 62 },
      { title: 'Status today', width: 64 },
    ],
    items: certificates,
    toRow: ({ title, moduleKey, assetName, issuedOn, expiresOn, status, lapseDayCount }) => ({
      tone: status === 'expired' ? 'danger' : undefined,
      cells: [
        title,
        assetName ?? MODULE_NAMES[moduleKey],
        formatCalendarDate(issuedOn),
        expiresOn ? formatCalendarDate(expiresOn) : 'No expiry',
        { text: EXPIRY_STATUS_NAMES[status], tone: STATUS_TONES[status], isBold: true },
      ],
      notes: lapseDayCount > 0 ? [describeLapse(lapseDayCount)] : [],
    }),
  });
}
