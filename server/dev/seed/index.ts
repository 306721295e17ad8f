import { subDays } from 'date-fns';
import { runInTransaction } from '../../src/db/transaction.js';
import type { Dependencies } from '../../src/dependencies.js';
import { seedAssets } from './assets.js';
import { seedChecks } from './checks.js';
import { seedDocuments } from './documents.js';
import { seedIncidents } from './incidents.js';
import { seedJobs } from './jobs.js';
import { seedNotifications } from './notifications.js';
import { seedOrganisation } from './organisation.js';
import { seedRiskAssessments } from './riskAssessments.js';
import { seedSupport } from './support.js';
import { seedTeam } from './team.js';
import { seedTemplates } from './templates.js';
import { seedTraining } from './training.js';

const ORGANISATION_AGE_DAYS = 62;

/** Fills an empty database with a sample operator, dated relative to the current time. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.getNow();
  await runInTransaction(dependencies.pool, async db => {
    const organisation = await seedOrganisation(db, subDays(now, ORGANISATION_AGE_DAYS));
    const context = { ...organisation, db, now, dependencies };
    await seedTeam(context);
    await seedAssets(context);
    await seedTemplates(context);
    await seedChecks(context);
    await seedIncidents(context);
    await seedJobs(context);
    await seedDocuments(context);
    await seedTraining(context);
    await seedRiskAssessments(context);
    await seedSupport(context);
    await seedNotifications(context);
  });
}
