import { type Hazard, hazardInputSchema } from '../../src/features/riskAssessments/hazards.js';

type Ratings = [likelihood: number, severity: number];

function buildHazard(
  hazard: string,
  peopleAtRisk: string,
  [likelihood, severity]: Ratings,
  controls: string,
  [residualLikelihood, residualSeverity]: Ratings,
): Hazard {
  return hazardInputSchema.parse({
    hazard,
    peopleAtRisk,
    likelihood,
    severity,
    controls,
    residualLikelihood,
    residualSeverity,
  });
}

export const POOL_HAZARDS = [
  buildHazard(
    'Slipping on wet poolside tiles',
    'Guests, lifeguards and cleaners',
    [4, 4],
    'Anti-slip matting at the steps. Floor dried every hour. No running.',
    [2, 3],
  ),
  buildHazard(
    'Drowning',
    'Children and weak swimmers',
    [3, 5],
    'A lifeguard is on poolside for every session. Under-8s swim with an adult. Depths are marked and rescue equipment is checked before opening.',
    [1, 5],
  ),
  buildHazard(
    'Chlorine gas from mixed chemicals',
    'Plant room staff',
    [3, 4],
    'Acid and chlorine are kept in separate locked bunds. Only trained staff dose, wearing gloves and a visor.',
    [1, 4],
  ),
  buildHazard(
    'Illness from poor water quality',
    'All bathers',
    [3, 3],
    'Water is tested before opening and through the day. The pool closes if a reading is out of range.',
    [1, 3],
  ),
];

export const HOT_TUB_HAZARDS = [
  buildHazard(
    'Legionella in warm, aerated water',
    'Guests and housekeepers',
    [4, 5],
    'Drained, cleaned and refilled between lets. Disinfectant and pH tested twice a day.',
    [1, 5],
  ),
  buildHazard(
    'A child getting in unsupervised',
    'Young children',
    [3, 5],
    'Covers lock, decking gates close themselves, and guests are shown both on arrival.',
    [1, 5],
  ),
  buildHazard(
    'Back strain from lifting covers',
    'Housekeepers',
    [3, 2],
    'Every tub has a cover lifter. Waterlogged covers are replaced.',
    [1, 2],
  ),
];

export const PLAY_AREA_HAZARDS = [
  buildHazard(
    'Falls from the climbing frame',
    'Children',
    [4, 3],
    'Bark is raked and topped up. Handrails and decks are checked on the walk-round.',
    [2, 2],
  ),
  buildHazard(
    'Broken glass or litter',
    'Children',
    [3, 2],
    'The area is cleared every morning. No glass is allowed beyond the bar terrace.',
    [1, 2],
  ),
];

export const TRAFFIC_HAZARDS = [
  buildHazard(
    'A pedestrian hit by a car on changeover day',
    'Guests, especially children',
    [4, 5],
    'One-way system with a 5 mph limit and speed humps. A warden directs arrivals.',
    [2, 4],
  ),
  buildHazard(
    'Tractor reversing while siting a caravan',
    'Staff and passers-by',
    [3, 5],
    'The pitch is coned off and a trained colleague guides every move.',
    [1, 5],
  ),
];

export const GROUNDS_HAZARDS = [
  buildHazard(
    'Ride-on mower overturning on a bank',
    'Grounds staff',
    [3, 5],
    'Steep banks are strimmed by hand. The roll bar stays up and the belt is worn.',
    [1, 4],
  ),
  buildHazard(
    'Stones thrown by a strimmer',
    'Staff and guests nearby',
    [4, 2],
    'Visor and guards in place. Work stops when anyone comes within 15 metres.',
    [2, 2],
  ),
];

export const CLIFF_HAZARDS = [
  buildHazard(
    'Falling from the cliff edge',
    'Guests and dog walkers',
    [3, 5],
    'The fence is set back from the edge and signed. It is walked weekly and after storms.',
    [2, 5],
  ),
  buildHazard(
    'Being cut off by the tide',
    'Guests on the beach',
    [3, 4],
    'Tide times are posted at the gate and in reception each morning.',
    [1, 4],
  ),
];

export const BARBECUE_HAZARDS = [
  buildHazard(
    'Fire spreading to a tent or awning',
    'Campers',
    [3, 5],
    'Barbecues stand on the slab provided, well away from tents. None in dry spells.',
    [1, 5],
  ),
  buildHazard(
    'Carbon monoxide from a barbecue taken indoors',
    'Campers',
    [2, 5],
    'Guests are warned at check-in. Wardens look for barbecues in tents on the evening round.',
    [1, 5],
  ),
];

export const WINTER_HAZARDS = [
  buildHazard(
    'Slipping on icy paths and lodge steps',
    'Guests and staff',
    [4, 3],
    'Main routes are gritted before 08:00 when frost is forecast. Steps have anti-slip strips.',
    [2, 3],
  ),
  buildHazard(
    'A warden injured while working alone',
    'Wardens',
    [2, 4],
    'Wardens carry a radio and check in with reception every hour.',
    [1, 3],
  ),
];

export const CHARGING_CABLE_HAZARD = buildHazard(
  'Tripping over car charging cables',
  'Guests and staff',
  [3, 3],
  'Cars charge in the marked bays only. No cables across roads or paths.',
  [1, 3],
);
