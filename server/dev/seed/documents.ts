import { max, subDays } from 'date-fns';
import type { Actor } from '../../src/features/auth/actor.js';
import { createDocument, renewDocument } from '../../src/features/documents/service.js';
import type { Park } from '../../src/features/parks/schemas.js';
import { addCalendarDays, formatCalendarDate, getParkDate } from '../../src/utils/time.js';
import { listSeededAssets } from './assets.js';
import type { SeedContext } from './context.js';
import { DOCUMENT_SAMPLES, type DocumentSample } from './documentSamples.js';
import { storeSeedPdf, storeSeedPhoto } from './files.js';

/** A row with the same sample and asset as an earlier one renews it. */
type DocumentRow = [sample: keyof typeof DOCUMENT_SAMPLES, ageDays: number, assetName?: string];

const BIRCH_DOCUMENTS: DocumentRow[] = [
  ['gasRecord', 369, 'Lodge 9'],
  ['gasRecord', 1062, 'Lodge 14'],
  ['gasRecord', 701, 'Lodge 14'],
  ['gasRecord', 340, 'Lodge 14'],
  ['gasRecord', 374, 'Café range'],
  ['gasRecord', 12, 'Café range'],
  ['fireAssessment', 135],
  ['barbecueRules', 280],
  ['electricalReport', 96],
  ['legionellaAssessment', 210],
  ['playInspection', 48, 'Pirate ship'],
  ['chlorineSheet', 420],
  ['acidSheet', 420],
  ['emergencyPlan', 160],
];

const GULL_DOCUMENTS: DocumentRow[] = [
  ['gasRecord', 359, 'Caravan 4'],
  ['gasRecord', 347, 'Caravan 11'],
  ['fireAssessment', 190],
  ['electricalReport', 338],
  ['chlorineSheet', 420],
];

const HEATHER_DOCUMENTS: DocumentRow[] = [
  ['gasRecord', 75, 'Warden’s cabin'],
  ['fireAssessment', 58],
  ['legionellaAssessment', 120],
  ['emergencyPlan', 30],
];

async function seedParkDocuments(
  context: SeedContext,
  park: Park,
  actor: Actor,
  rows: DocumentRow[],
) {
  const assets = await listSeededAssets(context, park.id);
  const documentIdsByTitle = new Map<string, string>();
  for (const [sampleName, ageDays, assetName] of rows) {
    const { moduleKey, category, validDayCount, ...pdf }: DocumentSample =
      DOCUMENT_SAMPLES[sampleName];
    const title = assetName ? `${pdf.title}, ${assetName}` : pdf.title;
    const issuedOn = addCalendarDays(getParkDate(context.now), -ageDays);
    const expiresOn = validDayCount ? addCalendarDays(issuedOn, validDayCount) : null;
    const fileId = await storeSeedPdf(context, actor, park.id, {
      ...pdf,
      facts: [
        ['Site', `${park.name}, ${park.postcode}`],
        ['Applies to', assetName ?? 'The whole park'],
        ['Issued', formatCalendarDate(issuedOn)],
        ['Valid until', expiresOn ? formatCalendarDate(expiresOn) : 'Replaced or withdrawn'],
      ],
    });
    const assetId = assets.find(
      asset => asset.name === assetName && asset.moduleKey === moduleKey,
    )?.id;
    const body = {
      parkId: park.id,
      moduleKey,
      category,
      assetId,
      title,
      fileId,
      issuedOn,
      expiresOn,
    };
    const upload = {
      db: context.db,
      actor,
      now: max([park.createdAt, subDays(context.now, ageDays)]),
    };
    const previousId = documentIdsByTitle.get(title);
    const { document } = await (previousId
      ? renewDocument(upload, previousId, body)
      : createDocument(upload, body));
    documentIdsByTitle.set(title, document.id);
  }
}

export async function seedDocuments(context: SeedContext): Promise<void> {
  const { db, parks, actors } = context;
  await seedParkDocuments(context, parks.birch, actors.manager, BIRCH_DOCUMENTS);
  await seedParkDocuments(context, parks.gull, actors.manager, GULL_DOCUMENTS);
  await seedParkDocuments(context, parks.heather, actors.heatherManager, HEATHER_DOCUMENTS);
  await createDocument(
    { db, actor: actors.manager, now: parks.birch.createdAt },
    {
      parkId: parks.birch.id,
      moduleKey: 'pool_hottub',
      category: 'other',
      title: 'Test kit colour chart',
      fileId: await storeSeedPhoto(context, actors.manager, parks.birch.id, 'waterTest'),
      issuedOn: getParkDate(parks.birch.createdAt),
    },
  );
}
