import { addDays, addHours, addMinutes, min, startOfHour, subDays } from 'date-fns';
import { queryRow, queryRows } from '../../src/db/query.js';
import type { CreateJobBody } from '../../src/features/maintenanceJobs/schemas.js';
import { createJob, updateJob } from '../../src/features/maintenanceJobs/service.js';
import { resolvePastTime, seedComments } from './comments.js';
import type { SeedContext } from './context.js';
import { storeSeedPhoto } from './files.js';
import { SAMPLE_JOBS, type SampleJob } from './sampleJobs.js';

const FAILED_CHECK_JOBS_PER_PARK = 2;

async function seedSampleJob(context: SeedContext, sample: SampleJob) {
  const { db, parks, actors } = context;
  const { photo, status, dueDayCount } = sample;
  const parkId = parks[sample.park].id;
  const actor = actors[sample.reporter];
  const assignee = sample.assignee && actors[sample.assignee];
  const now = resolvePastTime(context.now, sample.time);
  const references = await queryRow<Pick<CreateJobBody, 'assetId' | 'sourceIncidentId'>>(
    db,
    `SELECT (SELECT id FROM assets WHERE park_id = $1 AND name = $2) AS asset_id,
       (SELECT id FROM incidents WHERE park_id = $1 AND location = $3) AS source_incident_id`,
    [parkId, sample.assetName, sample.incidentLocation],
  );
  const { job } = await createJob(
    { db, actor, now },
    {
      ...sample,
      ...references,
      parkId,
      assigneeId: assignee?.memberId,
      dueAt: dueDayCount ? startOfHour(addDays(now, dueDayCount)) : null,
      photoIds: photo && [await storeSeedPhoto(context, actor, parkId, photo)],
    },
  );
  await seedComments(context, { parentType: 'job', parentId: job.id }, now, sample.comments);
  if (status && assignee) {
    await updateJob({ db, actor: assignee, now: addHours(now, 3) }, job.id, { status });
  }
}

/** Raises a job from each of the latest failed checks of `parkId`, and finishes the older ones. */
async function seedFailedCheckJobs({ db, now, actors }: SeedContext, parkId: string) {
  const failures = await queryRows<CreateJobBody & { completedBy: string; completedAt: Date }>(
    db,
    `SELECT records.id AS source_record_id, records.park_id, records.module_key, asset_id,
       completed_by, completed_at,
       concat(coalesce(assets.name, records.title), ': ', CASE WHEN item ->> 'kind' = 'number'
         THEN concat(item ->> 'label', ' out of range') ELSE 'failed check' END) AS title,
       concat(records.title, ' failed on “', item ->> 'label', '”. ', answer ->> 'actionNote')
         AS description
     FROM (SELECT * FROM check_records WHERE park_id = $1 AND failed_count > 0
           ORDER BY completed_at DESC LIMIT $2) AS records
     LEFT JOIN assets ON assets.id = asset_id
     JOIN check_template_versions AS versions
       ON versions.template_id = records.template_id AND version = template_version,
     jsonb_path_query_first(answers, '$[*] ? (@.failed == true)') AS answer,
     jsonb_path_query_first(items, '$[*] ? (@.id == $itemId)', answer) AS item`,
    [parkId, FAILED_CHECK_JOBS_PER_PARK],
  );
  for (const { completedBy, completedAt, ...body } of failures) {
    const actor =
      Object.values(actors).find(({ userId }) => userId === completedBy) ?? actors.admin;
    const raisedAt = min([addMinutes(completedAt, 1), now]);
    const { job } = await createJob({ db, actor, now: raisedAt }, body);
    if (raisedAt < subDays(now, 1)) {
      await updateJob({ db, actor, now: addHours(raisedAt, 2) }, job.id, { status: 'done' });
    }
  }
}

export async function seedJobs(context: SeedContext): Promise<void> {
  for (const sample of SAMPLE_JOBS) {
    await seedSampleJob(context, sample);
  }
  for (const park of Object.values(context.parks)) {
    await seedFailedCheckJobs(context, park.id);
  }
}
