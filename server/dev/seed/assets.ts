import { listParkAssets } from '../../src/features/assets/queries.js';
import type { Asset } from '../../src/features/assets/schemas.js';
import { createAsset } from '../../src/features/assets/service.js';
import type { Actor } from '../../src/features/auth/actor.js';
import type { ModuleKey } from '../../src/features/modules/moduleKeys.js';
import type { Park } from '../../src/features/parks/schemas.js';
import type { SeedContext } from './context.js';
import { storeSeedPhoto } from './files.js';

type AssetRow = [moduleKey: ModuleKey, type: string, name: string, locationNote: string];

const HOT_TUB_LODGE_NUMBERS = [1, 2, 3, 5, 6, 8, 9, 11, 12, 14, 15, 17];

const BIRCH_ASSETS: AssetRow[] = [
  ['pool_hottub', 'Pool', 'Indoor pool', 'Leisure centre'],
  ['pool_hottub', 'Outdoor pool', 'Paddling pool', 'Sun terrace, drained for retiling'],
  ...HOT_TUB_LODGE_NUMBERS.map((lodgeNumber, index): AssetRow => [
    'pool_hottub',
    'Hot tub',
    `Hot tub ${index + 1}`,
    `Lodge ${lodgeNumber}`,
  ]),
  ['playground', 'Play area', 'Pirate ship', 'Behind the clubhouse'],
  ['playground', 'Play area', 'Toddler swings', 'Next to the café terrace'],
  ['legionella', 'Water outlet', 'Shower block A', 'Furthest shower from the boiler'],
  ['legionella', 'Water outlet', 'Shower block B', 'End basin, touring field'],
  ['legionella', 'Hot water cylinder', 'Leisure centre cylinder', 'Plant room'],
  ['gas', 'Gas installation', 'Lodge 9', 'Boiler in the hall cupboard'],
  ['gas', 'Gas installation', 'Lodge 12', 'Boiler in the utility room'],
  ['gas', 'Gas installation', 'Lodge 14', 'Boiler in the hall cupboard'],
  ['gas', 'Gas appliance', 'Café range', 'Café kitchen'],
  ['fire', 'Fire extinguisher', 'Reception foam extinguisher', 'Left of the main door'],
  ['fire', 'Fire extinguisher', 'Clubhouse CO2 extinguisher', 'Behind the bar'],
  ['fire', 'Fire extinguisher', 'Kitchen wet chemical extinguisher', 'By the back door'],
  ['maintenance', 'Hire unit', 'Lodge 9', 'Lakeside row'],
  ['maintenance', 'Hire unit', 'Lodge 14', 'Woodland row'],
  ['maintenance', 'Machine', 'Ride-on mower', 'Workshop'],
  ['first_aid', 'Defibrillator', 'Reception defibrillator', 'Yellow cabinet in the porch'],
  ['security', 'Barrier', 'Entrance barrier', 'Main gate'],
  ['vehicles', 'Vehicle', 'Housekeeping buggy', 'Charges behind the laundry'],
  ['working_height', 'Ladder', 'Extension ladder', 'Workshop wall rack'],
];

const GULL_ASSETS: AssetRow[] = [
  ['pool_hottub', 'Pool', 'Main pool', 'Beside the clubhouse'],
  ['pool_hottub', 'Hot tub', 'Hot tub 1', 'Dune Lodge'],
  ['pool_hottub', 'Hot tub', 'Hot tub 2', 'Headland Lodge'],
  ['playground', 'Play area', 'Lighthouse climbing frame', 'Top field'],
  ['playground', 'Inflatable', 'Jumping pillow', 'Top field'],
  ['legionella', 'Water outlet', 'Beach showers', 'By the coast path gate'],
  ['legionella', 'Water outlet', 'Laundry sink', 'Amenity block'],
  ['gas', 'Gas installation', 'Caravan 4', 'Sea View row'],
  ['gas', 'Gas installation', 'Caravan 11', 'Sea View row'],
  ['gas', 'Gas installation', 'Caravan 22', 'Tamarisk row'],
  ['fire', 'Fire extinguisher', 'Shop foam extinguisher', 'Next to the till'],
  ['fire', 'Fire extinguisher', 'Gas store powder extinguisher', 'Outside the cage'],
  ['maintenance', 'Hire unit', 'Caravan 4', 'Sea View row'],
  ['first_aid', 'Defibrillator', 'Poolside defibrillator', 'Lifeguard station'],
  ['vehicles', 'Vehicle', 'Siting tractor', 'Maintenance yard'],
];

const HEATHER_ASSETS: AssetRow[] = [
  ['pool_hottub', 'Hot tub', 'Hot tub 1', 'Rowan pod'],
  ['pool_hottub', 'Hot tub', 'Hot tub 2', 'Juniper pod'],
  ['pool_hottub', 'Hot tub', 'Hot tub 3', 'Larch pod'],
  ['playground', 'Play area', 'Woodland trail', 'Past the bike shed'],
  ['legionella', 'Water outlet', 'Bothy kitchen tap', 'Campers’ bothy'],
  ['legionella', 'Cold water tank', 'Hill tank', 'Above the top track'],
  ['gas', 'Gas installation', 'Warden’s cabin', 'Cylinders at the north gable'],
  ['fire', 'Fire extinguisher', 'Bothy water extinguisher', 'Inside the door'],
  ['waste', 'Treatment plant', 'Sewage treatment plant', 'Below the car park'],
  ['first_aid', 'Defibrillator', 'Bothy defibrillator', 'Heated cabinet on the porch'],
  ['vehicles', 'Vehicle', 'Quad bike', 'Bike shed'],
];

const PHOTOS_BY_ASSET_NAME: Record<string, Parameters<typeof storeSeedPhoto>[3]> = {
  'Hot tub 1': 'hotTub',
  'Toddler swings': 'swing',
  'Reception foam extinguisher': 'extinguisher',
};

const OUT_OF_SERVICE_ASSET_NAME = 'Paddling pool';

async function seedParkAssets(context: SeedContext, park: Park, actor: Actor, rows: AssetRow[]) {
  for (const [moduleKey, type, name, locationNote] of rows) {
    const photoName = PHOTOS_BY_ASSET_NAME[name];
    const photoId = photoName ? await storeSeedPhoto(context, actor, park.id, photoName) : null;
    const active = name !== OUT_OF_SERVICE_ASSET_NAME;
    await createAsset(
      { db: context.db, actor, now: park.createdAt },
      { parkId: park.id, moduleKey, type, name, locationNote, photoId, active },
    );
  }
}

export async function seedAssets(context: SeedContext): Promise<void> {
  const { parks, actors } = context;
  await seedParkAssets(context, parks.birch, actors.manager, BIRCH_ASSETS);
  await seedParkAssets(context, parks.gull, actors.manager, GULL_ASSETS);
  await seedParkAssets(context, parks.heather, actors.heatherManager, HEATHER_ASSETS);
}

/** Returns every seeded asset of `parkId`, by name. */
export function listSeededAssets({ db }: SeedContext, parkId: string): Promise<Asset[]> {
  return listParkAssets(db, parkId);
}
