import { ApiError } from '../../../http/errors.js';
import type { PageLayout } from '../../../pdf/PageLayout.js';
import { getParkDate } from '../../../utils/time.js';
import { requireAssets } from '../../assets/requireAssets.js';
import { requireManager, requirePark } from '../../auth/access.js';
import type { ActorContext } from '../../auth/actor.js';
import { MODULE_NAMES } from '../../modules/moduleKeys.js';
import { getPark } from '../../parks/queries.js';
import { formatCount, formatDateRange } from '../formatting.js';
import { type ReportScope, requireRangeInOrder } from '../scope.js';
import type { Report } from '../sendReport.js';
import { addCalendar } from './calendar.js';
import { addCertificates } from './certificates.js';
import { addChanges } from './changes.js';
import { groupEntries } from './checkGroups.js';
import { addCheckLog } from './checkLog.js';
import { addClosedPeriods, listReportedPeriods } from './closedPeriods.js';
import { listEntries, measureEntries } from './entryQueries.js';
import { addContents, addFailures } from './overview.js';
import { addStoppedChecks } from './stoppedChecks.js';
import { addSummary } from './summary.js';

export const MAX_ENTRY_COUNT = 12_000;
/** Bounds the memory of a report whose records have many or long answers. */
const MAX_ANSWER_BYTE_COUNT = 12_000_000;
/** A report counts as large from this fraction of either limit. */
const LARGE_REPORT_FRACTION = 0.125;

async function requireReportSize(
  context: ActorContext,
  scope: ReportScope,
): Promise<Report['size']> {
  const { entryCount, byteCount } = await measureEntries(context, scope, MAX_ENTRY_COUNT + 1);
  const limitFraction = Math.max(entryCount / MAX_ENTRY_COUNT, byteCount / MAX_ANSWER_BYTE_COUNT);
  if (limitFraction > 1) {
    const excess =
      entryCount > MAX_ENTRY_COUNT
        ? `more than ${formatCount(MAX_ENTRY_COUNT)} checks, which is too many`
        : 'too many answers';
    throw new ApiError(
      'report_too_large',
      `This period has ${excess} for one PDF. Choose a shorter period, a module or an asset, or export the check records as CSV.`,
    );
  }
  return limitFraction >= LARGE_REPORT_FRACTION ? 'large' : 'small';
}

async function addSections(
  layout: PageLayout,
  context: ActorContext,
  scope: ReportScope,
): Promise<void> {
  const entries = await listEntries(context, scope);
  const sections = await groupEntries(context.db, entries);
  const periods = await listReportedPeriods(context.db, scope);
  const today = getParkDate(context.now);
  const elapsedRange = { ...scope, endsOn: scope.endsOn < today ? scope.endsOn : today };

  addSummary(layout, entries);
  await layout.yieldToEventLoop();
  addCalendar(
    layout,
    elapsedRange,
    entries,
    periods.filter(period => !period.deletedAt),
  );
  await addContents(layout, sections, group => pageNumbers.get(group));
  await addClosedPeriods(layout, periods);
  await addStoppedChecks(layout, context.db, scope);
  await addFailures(layout, sections);
  await addChanges(layout, context.db, scope);
  await addCertificates(layout, context, scope);
  const pageNumbers = await addCheckLog(layout, sections);
}

export async function prepareComplianceReport(
  context: ActorContext,
  query: ReportScope,
): Promise<Report> {
  const { db, actor } = context;
  const { parkId, assetId } = query;
  requirePark(actor, parkId);
  requireManager(actor);
  requireRangeInOrder(query);
  const [asset] = await requireAssets(db, parkId, assetId ? [assetId] : [], 'assetId');

  const scope = { ...query, moduleKey: asset?.moduleKey ?? query.moduleKey };
  const moduleName = scope.moduleKey && MODULE_NAMES[scope.moduleKey];
  const title = asset?.name ?? moduleName ?? (await getPark(db, parkId)).name;
  const period = formatDateRange(scope);
  const details = asset
    ? [moduleName, asset.locationNote, !asset.active && 'Now out of service']
    : [!moduleName && 'All modules'];
  return {
    kind: 'Compliance report',
    title,
    subtitle: [period, ...details].filter(Boolean).join(' · '),
    parkId,
    size: await requireReportSize(context, scope),
    auditEvent: {
      entityType: 'report',
      entityId: assetId ?? parkId,
      entityLabel: title,
      detail: `${period}.`,
    },
    addContent: layout => addSections(layout, context, scope),
  };
}
