import { randomUUID } from 'node:crypto';
import { addHours, addMinutes, clamp, min } from 'date-fns';
import type { Actor } from '../../src/features/auth/actor.js';
import { evaluateAnswers } from '../../src/features/checkRecords/evaluation.js';
import { submitCheckRecord } from '../../src/features/checkRecords/service.js';
import { getStartOfDay } from '../../src/features/tasks/periods.js';
import { createOneOffTask } from '../../src/features/tasks/service.js';
import {
  createAnswers,
  getRandomFraction,
  listFallibleItems,
  type SeedTask,
} from './checkAnswers.js';
import {
  type Completion,
  insertCompletions,
  insertSkips,
  listSeedTasks,
  type Skip,
} from './checkQueries.js';
import type { SeedContext } from './context.js';
import { storeSeedPhoto } from './files.js';

/** Rates are fractions of the park's tasks. */
interface ParkProfile {
  park: { id: string; name: string };
  team: [Actor, ...Actor[]];
  missRate: number;
  lateRate: number;
  failureRate: number;
  /** A missed daily check stays overdue for this long, and is then skipped. */
  overdueHours: number;
}

/** The latest records go through the service, so they have audit events and notifications. */
const SUBMITTED_RECORD_COUNT = 6;
const SUBMITTED_FAILURE_COUNT = 2;
const EARLY_COMPLETION_RATE = 0.4;
/** Its multiples spread misses evenly, so each park's score is close to its profile on any day. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

const SKIP_REASONS = [
  'Short-staffed on the day.',
  'Closed for repair.',
  'No access while guests were arriving.',
  'Not safe to do in the high winds.',
  'Not in use.',
];

function pickValue<Value>(values: Value[], fraction: number): Value | undefined {
  return values[Math.floor(fraction * values.length)];
}

function planOutcome(
  profile: ParkProfile,
  task: SeedTask,
  now: Date,
  { index, isForcedFailure }: { index: number; isForcedFailure: boolean },
) {
  const { park, team, missRate, lateRate, failureRate, overdueHours } = profile;
  // One person does a whole round, at about one time.
  const drawForRound = (purpose: string) =>
    getRandomFraction(park.name, task.title, task.dueAt, purpose);
  const drawForTask = (purpose: string) => drawForRound(`${purpose}:${task.assetName}`);
  const actor =
    team.find(member => member.memberId === task.assigneeId) ??
    pickValue(team, drawForRound('actor')) ??
    team[0];

  if (!isForcedFailure && task.dueAt < now && (index * GOLDEN_RATIO) % 1 < missRate) {
    const closedAt = addHours(task.dueAt, overdueHours * (task.isDaily ? 1 : 5));
    const reason = pickValue(SKIP_REASONS, drawForRound('reason')) ?? '';
    return closedAt < now ? ({ taskId: task.id, actor, closedAt, reason } satisfies Skip) : [];
  }

  const startMinutes = drawForRound('late') < lateRate ? 10 : -45 - 60 * drawForRound('start');
  const plannedAt = addMinutes(min([task.dueAt, now]), startMinutes + 40 * drawForTask('time'));
  const closedAt = clamp(plannedAt, { start: task.availableAt, end: now });
  const failureFraction = isForcedFailure ? 0 : drawForTask('failure') / failureRate;
  const failedItem = pickValue(listFallibleItems(task), failureFraction);
  const answers = evaluateAnswers(task.items, createAnswers(task, failedItem));
  return { taskId: task.id, actor, closedAt, answers } satisfies Completion;
}

async function seedParkChecks(context: SeedContext, profile: ParkProfile) {
  const { db, now } = context;
  const tasks = await listSeedTasks(db, profile.park.id, now);
  const pastTasks = tasks.filter(task => task.dueAt < now);
  const unassignedTasks = tasks.filter(task => task.dueAt >= now && !task.assigneeId);
  const earlyTasks = unassignedTasks.slice(0, unassignedTasks.length * EARLY_COMPLETION_RATE);
  const latestPoolTest = pastTasks.findLast(task => task.title === 'Pool water test');
  const outcomes = [...pastTasks, ...earlyTasks].flatMap<Completion | Skip>((task, index) =>
    planOutcome(profile, task, now, { index, isForcedFailure: task === latestPoolTest }),
  );

  const skips = outcomes.filter(outcome => 'reason' in outcome);
  const completions = outcomes.filter(outcome => 'answers' in outcome);
  const failures = completions.filter(({ answers }) => answers.some(answer => answer.failed));
  const submissions = new Set([
    ...failures.slice(-SUBMITTED_FAILURE_COUNT),
    ...completions.slice(-SUBMITTED_RECORD_COUNT),
  ]);
  const history = completions.filter(completion => !submissions.has(completion));

  await insertSkips(db, skips);
  await insertCompletions(db, history);
  for (const { taskId, actor, closedAt, answers } of submissions) {
    const photoIds =
      taskId === latestPoolTest?.id
        ? [await storeSeedPhoto(context, actor, profile.park.id, 'waterTest')]
        : [];
    const body = { taskId, answers, clientId: randomUUID(), note: '', photoIds };
    await submitCheckRecord({ db, actor, now: closedAt }, body);
  }
}

export async function seedChecks(context: SeedContext): Promise<void> {
  const { db, now, parks, actors } = context;
  const profiles: ParkProfile[] = [
    {
      park: parks.birch,
      team: [actors.staff, actors.birchMaintenance, actors.manager],
      missRate: 0.06,
      lateRate: 0.06,
      failureRate: 0.015,
      overdueHours: 16,
    },
    {
      park: parks.gull,
      team: [actors.gullWarden, actors.gullLifeguard],
      missRate: 0.22,
      lateRate: 0.16,
      failureRate: 0.035,
      overdueHours: 30,
    },
    {
      park: parks.heather,
      team: [actors.heatherWarden, actors.heatherManager],
      missRate: 0.01,
      lateRate: 0.02,
      failureRate: 0.008,
      overdueHours: 0,
    },
  ];
  for (const profile of profiles) {
    await seedParkChecks(context, profile);
  }
  await createOneOffTask(
    { db, actor: actors.manager, now: addHours(now, -20) },
    {
      parkId: parks.birch.id,
      moduleKey: 'fire',
      title: 'Put up the new assembly point sign',
      dueAt: addHours(getStartOfDay(now, 0), 17),
      assigneeId: actors.staff.memberId,
    },
  );
}
