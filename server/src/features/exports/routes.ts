import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { checkRecordDataset } from './checkRecords.js';
import { type Dataset, exportScopeSchema } from './dataset.js';
import { incidentDataset } from './incidents.js';
import { jobDataset } from './jobs.js';
import { sendCsv } from './sendCsv.js';
import { trainingRecordDataset } from './trainingRecords.js';

const datasetNameSchema = z
  .enum(['check-records', 'incidents', 'maintenance-jobs', 'training-records'])
  .meta({ id: 'ExportDataset' });

const DATASETS: Record<z.output<typeof datasetNameSchema>, Dataset> = {
  'check-records': checkRecordDataset,
  incidents: incidentDataset,
  'maintenance-jobs': jobDataset,
  'training-records': trainingRecordDataset,
};

export const exportRoutes = [
  defineRoute({
    method: 'get',
    path: '/exports/:dataset',
    operationId: 'getCsvExport',
    summary:
      'Stream the records that the caller can read as CSV. The dates do not apply to training; ' +
      'the module and asset apply to check records and jobs',
    tags: ['Reports'],
    access: 'member',
    params: z.object({ dataset: datasetNameSchema }),
    query: exportScopeSchema,
    produces: ['text/csv'],
    handler: context => sendCsv(context, DATASETS[context.params.dataset], context.query),
  }),
];
