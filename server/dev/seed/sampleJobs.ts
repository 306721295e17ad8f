import type { CreateJobBody, Job } from '../../src/features/maintenanceJobs/schemas.js';
import type { ActorKey, PastTime, SampleComment } from './comments.js';
import type { SeedContext } from './context.js';
import type { PhotoScene } from './photoScenes.js';

export interface SampleJob extends Omit<CreateJobBody, 'parkId'> {
  park: keyof SeedContext['parks'];
  reporter: ActorKey;
  time: PastTime;
  assignee?: ActorKey;
  status?: Job['status'];
  /** Days from the job's creation to its due date. */
  dueDayCount?: number;
  assetName?: string;
  /** Identifies the sample incident that raised the job. */
  incidentLocation?: string;
  photo?: PhotoScene;
  comments?: SampleComment[];
}

export const SAMPLE_JOBS: SampleJob[] = [
  {
    park: 'heather',
    reporter: 'heatherManager',
    time: [33, 8, 30],
    title: 'Clear the fallen larch',
    description: 'Cut up and remove the tree on the top track, then mend the fence.',
    moduleKey: 'weather',
    priority: 'urgent',
    assignee: 'heatherWarden',
    status: 'done',
    incidentLocation: 'Top track',
    photo: 'fallenTree',
  },
  {
    park: 'gull',
    reporter: 'manager',
    time: [9, 10, 15],
    title: 'Replace the shop extinguisher',
    description: 'The gauge is in the red. There is a spare in the gas store.',
    moduleKey: 'fire',
    assignee: 'gullWarden',
    dueDayCount: 7,
    assetName: 'Shop foam extinguisher',
    photo: 'extinguisher',
  },
  {
    park: 'birch',
    reporter: 'manager',
    time: [8, 9, 5],
    title: 'Repaint the speed humps',
    description: 'The markings on the three humps along Lakeside row have worn away.',
    priority: 'low',
  },
  {
    park: 'gull',
    reporter: 'manager',
    time: [4, 15, 40],
    title: 'Rebuild the play area fence',
    description: 'Replace the broken rail and both rotten posts. The area stays shut until then.',
    moduleKey: 'playground',
    priority: 'urgent',
    assignee: 'gullWarden',
    status: 'in_progress',
    dueDayCount: 3,
    assetName: 'Lighthouse climbing frame',
    incidentLocation: 'Play area fence',
    photo: 'brokenFence',
    comments: [['gullWarden', 'Barriers are up and the timber is on order.']],
  },
  {
    park: 'birch',
    reporter: 'manager',
    time: [3, 13, 20],
    title: 'Fit new hot tub cover clips',
    description: 'Two of the four locking clips have snapped. The new ones are at reception.',
    moduleKey: 'pool_hottub',
    assignee: 'staff',
    dueDayCount: 5,
    assetName: 'Hot tub 7',
    photo: 'hotTub',
  },
  {
    park: 'birch',
    reporter: 'staff',
    time: [2, 9, 40],
    title: 'Replace the worn swing chain',
    description: 'The top link on the left swing has worn nearly halfway through.',
    moduleKey: 'playground',
    priority: 'urgent',
    assignee: 'birchMaintenance',
    status: 'in_progress',
    dueDayCount: 3,
    assetName: 'Toddler swings',
    photo: 'swing',
    comments: [
      ['birchMaintenance', 'I’ve taken the seat off. @Dylan Morgan a pair of chains is £46. OK?'],
      ['manager', 'Go ahead, and order a pair for the other swing too.'],
      ['staff', 'Thanks both. I’ve put a notice on the gate.'],
    ],
  },
  {
    park: 'birch',
    reporter: 'birchMaintenance',
    time: [1, 12, 25],
    title: 'Fix the dripping gutter',
    description: 'A joint drips onto the steps of shower block B. Reseal it and fit grip strips.',
    assignee: 'birchMaintenance',
    dueDayCount: 4,
    incidentLocation: 'Steps by shower block B',
    photo: 'leakingPipe',
  },
];
