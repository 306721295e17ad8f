import { addHours, addMinutes } from 'date-fns';
import { createIncident } from '../../src/features/incidents/service.js';
import { updateIncident } from '../../src/features/incidents/update.js';
import { getParkDate } from '../../src/utils/time.js';
import { resolvePastTime, seedComments } from './comments.js';
import type { SeedContext } from './context.js';
import { storeSeedPhoto } from './files.js';
import { SAMPLE_INCIDENTS, type SampleIncident } from './sampleIncidents.js';

async function seedIncident(context: SeedContext, sample: SampleIncident) {
  const { db, parks, actors } = context;
  const parkId = parks[sample.park].id;
  const reporter = actors[sample.reporter];
  const occurredAt = resolvePastTime(context.now, sample.time);
  const reportedAt = addMinutes(occurredAt, 14);
  const photoIds = sample.photo && [await storeSeedPhoto(context, reporter, parkId, sample.photo)];
  const { incident } = await createIncident(
    { db, actor: reporter, now: reportedAt },
    { ...sample, parkId, occurredAt, photoIds },
  );
  const parent = { parentType: 'incident', parentId: incident.id } as const;
  await seedComments(context, parent, reportedAt, sample.comments);

  const manager = sample.park === 'heather' ? actors.heatherManager : actors.manager;
  for (const [index, update] of (sample.updates ?? []).entries()) {
    const now = addHours(reportedAt, 2 + index * 23);
    const body = update.riddorReference
      ? { ...update, riddorReportedOn: getParkDate(now) }
      : update;
    await updateIncident({ db, actor: manager, now }, incident.id, body);
  }
}

export async function seedIncidents(context: SeedContext): Promise<void> {
  for (const sample of SAMPLE_INCIDENTS) {
    await seedIncident(context, sample);
  }
}
