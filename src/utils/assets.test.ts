import { buildCheckTemplate } from '../../jest/scheduleFactories';
import { listCommonTemplateIds } from './assets';

describe('listCommonTemplateIds', () => {
  const templates = [
    buildCheckTemplate({ id: 'water-test', assetIds: ['tub-1', 'tub-2'] }),
    buildCheckTemplate({ id: 'hoist-check', assetIds: ['tub-3'] }),
  ];

  it('omits a template that lists a minority of assetIds', () => {
    expect(listCommonTemplateIds(templates, ['tub-1', 'tub-2', 'tub-3'])).toEqual(['water-test']);
  });

  it('returns no template for empty assetIds', () => {
    expect(listCommonTemplateIds(templates, [])).toEqual([]);
  });
});
