import type {
  CreateIncidentBody,
  UpdateIncidentBody,
} from '../../src/features/incidents/schemas.js';
import type { ActorKey, PastTime, SampleComment } from './comments.js';
import type { SeedContext } from './context.js';
import type { PhotoScene } from './photoScenes.js';

export interface SampleIncident extends Omit<CreateIncidentBody, 'parkId' | 'occurredAt'> {
  park: keyof SeedContext['parks'];
  reporter: ActorKey;
  time: PastTime;
  photo?: PhotoScene;
  comments?: SampleComment[];
  /** Applied by the park's manager, in order. */
  updates?: UpdateIncidentBody[];
}

export const SAMPLE_INCIDENTS: SampleIncident[] = [
  {
    park: 'gull',
    reporter: 'gullWarden',
    time: [47, 9, 20],
    type: 'injury',
    severity: 'high',
    riddor: true,
    location: 'Maintenance yard',
    description: 'A groundsman fell from the trailer while unloading slabs and broke his wrist.',
    people: 'Seasonal groundsman Denzil Rowe. Witness: Jowan Penhale.',
    actions: 'Arm supported in a sling. Driven to the minor injuries unit.',
    updates: [
      { status: 'investigating' },
      { riddorReference: '4F7A21C9B3' },
      {
        status: 'closed',
        closureNote:
          'The trailer bed was wet and had no step. Slabs are now unloaded from the ground with the tractor forks.',
      },
    ],
  },
  {
    park: 'heather',
    reporter: 'heatherWarden',
    time: [33, 7, 45],
    type: 'property_damage',
    severity: 'medium',
    location: 'Top track',
    description: 'A larch came down across the track in overnight gales and crushed the fence.',
    actions: 'Track closed and guests in the top pods told to use the lower path.',
    photo: 'fallenTree',
    updates: [
      { status: 'closed', closureNote: 'Tree cleared. The tree surgeon found the others sound.' },
    ],
  },
  {
    park: 'birch',
    reporter: 'birchMaintenance',
    time: [19, 15, 10],
    type: 'fire',
    severity: 'medium',
    location: 'Bin store',
    description: 'A disposable barbecue was binned while still hot and set a wheelie bin alight.',
    actions: 'Put out with the foam extinguisher. Bin pulled clear and soaked.',
    photo: 'extinguisher',
    comments: [
      ['manager', 'Quick work, thank you. Has the extinguisher been swapped?'],
      [
        'birchMaintenance',
        'Yes, the spare is on the bracket and the used one has gone for refill.',
      ],
    ],
    updates: [{ status: 'closed', closureNote: 'A metal ash bin and a sign are now in place.' }],
  },
  {
    park: 'birch',
    reporter: 'staff',
    time: [11, 14, 5],
    type: 'near_miss',
    severity: 'low',
    location: 'Main gate',
    description: 'A child on a scooter followed a car under the barrier as it was coming down.',
    actions: 'Spoke to the family and showed them the footpath.',
    updates: [
      { status: 'investigating' },
      { status: 'closed', closureNote: 'Safety beam tested, and the footpath has been repainted.' },
    ],
  },
  {
    park: 'gull',
    reporter: 'gullLifeguard',
    time: [4, 14, 35],
    type: 'injury',
    severity: 'high',
    riddor: true,
    location: 'Play area fence',
    description:
      'A boy leaned on the fence beside the climbing frame. The rail gave way and he fell, cutting his forearm on a nail.',
    people: 'Oscar Hale, 9, staying in Caravan 11. His mother, Beth Hale: 07700 900412.',
    actions: 'Wound dressed. Taken straight to hospital, where he had six stitches. Area closed.',
    photo: 'brokenFence',
    comments: [
      ['manager', '@Jowan Penhale please keep the broken rail, and check the rest of that fence.'],
      ['gullWarden', 'The rail is in the workshop. Two more posts are rotten at the base.'],
      ['admin', 'I’ve told the insurer. @Dylan Morgan can you send the RIDDOR report this week?'],
    ],
    updates: [{ status: 'investigating' }],
  },
  {
    park: 'gull',
    reporter: 'gullWarden',
    time: [2, 8, 50],
    type: 'environmental',
    severity: 'low',
    location: 'Diesel tank',
    description: 'About two litres of diesel were spilt while refuelling the tractor.',
    actions: 'Soaked up with the spill kit. None reached the drain.',
  },
  {
    park: 'birch',
    reporter: 'staff',
    time: [1, 11, 30],
    type: 'injury',
    severity: 'medium',
    location: 'Steps by shower block B',
    description: 'A guest slipped on the wet bottom step and cut their knee.',
    people: 'Margaret Whitlock, touring pitch 23. Her husband saw it happen.',
    actions: 'Cut cleaned and dressed. Wet floor sign put out.',
    photo: 'wetSteps',
    comments: [
      ['manager', 'Thanks, Lena. @Tom Braithwaite why is that step always wet?'],
      ['birchMaintenance', 'The gutter above it is dripping. I’ve raised a job.'],
      ['staff', 'I called by the pitch. She’s walking fine and doesn’t want a doctor.'],
    ],
  },
];
