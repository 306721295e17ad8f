import { max, subDays } from 'date-fns';
import type { Actor } from '../../src/features/auth/actor.js';
import { createTrainingRecord } from '../../src/features/trainingRecords/service.js';
import { addCalendarDays, formatCalendarDate, getParkDate } from '../../src/utils/time.js';
import type { SeedContext } from './context.js';
import { storeSeedPdf } from './files.js';
import type { SamplePdf } from './samplePdf.js';

interface Course {
  name: string;
  validDayCount?: number;
  /** Set for a course that awards a certificate. */
  syllabus?: string;
}

const COURSES = {
  firstAid: {
    name: 'First aid at work',
    validDayCount: 1095,
    syllabus: 'CPR and defibrillator use, choking, bleeding, burns and shock.',
  },
  poolPlant: {
    name: 'Pool plant operator',
    validDayCount: 1825,
    syllabus: 'Water testing, dosing, filtration and safe chemical handling.',
  },
  lifeguard: {
    name: 'Pool lifeguard',
    validDayCount: 730,
    syllabus: 'Supervision, water rescue, spinal injuries and resuscitation.',
  },
  fireWarden: { name: 'Fire warden', validDayCount: 365 },
  legionella: { name: 'Legionella awareness', validDayCount: 730 },
  induction: { name: 'Site induction' },
} satisfies Record<string, Course>;

type TrainingRow = [
  holder: keyof SeedContext['actors'],
  course: keyof typeof COURSES,
  ageDays: number,
];

const TRAINING_ROWS: TrainingRow[] = [
  ['staff', 'firstAid', 1077],
  ['staff', 'poolPlant', 410],
  ['staff', 'fireWarden', 395],
  ['staff', 'fireWarden', 40],
  ['staff', 'induction', 1120],
  ['birchMaintenance', 'legionella', 742],
  ['birchMaintenance', 'fireWarden', 40],
  ['manager', 'firstAid', 300],
  ['manager', 'fireWarden', 40],
  ['gullLifeguard', 'lifeguard', 724],
  ['gullLifeguard', 'firstAid', 190],
  ['heatherManager', 'firstAid', 88],
  ['heatherWarden', 'legionella', 150],
  ['admin', 'fireWarden', 120],
];

function buildCertificate(
  holder: Actor,
  course: Course,
  completedOn: string,
  expiresOn: string,
): SamplePdf {
  return {
    title: 'Certificate of training',
    issuer: 'Waymarker Safety Training',
    color: '#047857',
    signatory: 'E. Lindsay',
    facts: [
      ['Awarded to', holder.displayName],
      ['Course', course.name],
      ['Completed', formatCalendarDate(completedOn)],
      ['Valid until', formatCalendarDate(expiresOn)],
    ],
    sections: {
      Assessment: [
        ['Subjects', course.syllabus ?? course.name],
        ['Practical', 'Passed.'],
        ['Written paper', 'Passed.'],
      ],
    },
  };
}

export async function seedTraining(context: SeedContext): Promise<void> {
  const { db, now, actors, parks } = context;
  for (const [holderKey, courseKey, ageDays] of TRAINING_ROWS) {
    const holder = actors[holderKey];
    const course: Course = COURSES[courseKey];
    const [parkId = parks.birch.id] = holder.parkIds;
    const completedOn = addCalendarDays(getParkDate(now), -ageDays);
    const expiresOn = course.validDayCount
      ? addCalendarDays(completedOn, course.validDayCount)
      : null;
    const certificate =
      course.syllabus && expiresOn
        ? buildCertificate(holder, course, completedOn, expiresOn)
        : null;
    const certificateFileId =
      certificate && (await storeSeedPdf(context, actors.admin, parkId, certificate));
    await createTrainingRecord(
      { db, actor: actors.admin, now: max([parks.birch.createdAt, subDays(now, ageDays)]) },
      { memberId: holder.memberId, course: course.name, completedOn, expiresOn, certificateFileId },
    );
  }
}
