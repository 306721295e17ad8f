import type { Response } from 'express';
import pLimit from 'p-limit';
import { ApiError } from '../../http/errors.js';
import type { PageLayout } from '../../pdf/PageLayout.js';
import { renderPdf } from '../../pdf/renderPdf.js';
import { formatDateAtTime } from '../../utils/time.js';
import { type AuditEventInput, recordAuditEvent } from '../audit/events.js';
import type { ActorContext } from '../auth/actor.js';
import { getOrganisation } from '../organisations/queries.js';
import { getPark } from '../parks/queries.js';

// The concurrency limits bound memory. With two queues, a small report never waits for a large one.
const QUEUES = {
  small: { limit: pLimit(2), maxPendingCount: 50 },
  large: { limit: pLimit(1), maxPendingCount: 5 },
};

export interface Report {
  kind: string;
  title: string;
  subtitle: string;
  parkId: string;
  size: keyof typeof QUEUES;
  auditEvent: Omit<AuditEventInput, 'action' | 'parkId'>;
  /** Runs when the report leaves its queue, so bulk data is loaded here. */
  addContent(layout: PageLayout): Promise<void>;
}

async function getMetadata({ db, actor, now }: ActorContext, report: Report) {
  const park = await getPark(db, report.parkId);
  const organisation = await getOrganisation(db, actor.orgId);
  return {
    kind: report.kind,
    title: report.title,
    subtitle: `${report.subtitle}\n${park.name}, ${park.postcode} · ${organisation.name}`,
    footer: `Produced on ${formatDateAtTime(now)} by ${actor.displayName} · ${park.name} · All times are UK time`,
  };
}

/** Renders, audits and sends `report`. Rendering stops if the client disconnects. */
export async function sendReport(
  context: ActorContext & { response: Response },
  report: Report,
): Promise<void> {
  const { response } = context;
  const metadata = await getMetadata(context, report);
  const { limit, maxPendingCount } = QUEUES[report.size];
  if (limit.pendingCount >= maxPendingCount) {
    throw new ApiError(
      'rate_limited',
      'Several reports are being prepared. Try again in a minute.',
    );
  }
  if (response.closed) {
    return;
  }
  const abortController = new AbortController();
  const { signal } = abortController;
  response.once('close', () => abortController.abort());

  try {
    const content = await limit(() => renderPdf(metadata, report.addContent, signal));
    await recordAuditEvent(context, {
      ...report.auditEvent,
      action: 'exported',
      parkId: report.parkId,
    });
    response.attachment(`${report.kind}.pdf`).send(content);
  } catch (error) {
    if (error !== signal.reason) {
      throw error;
    }
  }
}
