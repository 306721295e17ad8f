import { v4 as createUuid } from 'uuid';
import type { Asset, CheckItem, CheckTemplate } from '../../api/generatedApi';
import { t } from '../../i18n';
import { listAssetIdsOfType } from '../../utils/assets';
import type { ItemValues, TemplateValues } from './templateFormSchema';

const DEFAULT_DUE_TIME = '17:00';

function toItemValues(item: CheckItem): ItemValues {
  return {
    itemId: item.id,
    label: item.label,
    kind: item.kind,
    min: item.min?.toString() ?? '',
    max: item.max?.toString() ?? '',
    unit: item.unit ?? '',
    guidance: item.guidance ?? '',
    allowNotApplicable: item.allowNotApplicable ?? false,
    expectedValue: item.expectedValue ?? true,
  };
}

export function createBlankItem(): ItemValues {
  return toItemValues({ id: createUuid(), label: '', kind: 'bool' });
}

export function hasItemText({ label, min, max, unit, guidance }: ItemValues): boolean {
  return [label, min, max, unit, guidance].some(text => text.trim() !== '');
}

export function createBlankTemplate(startsOn: string): TemplateValues {
  return {
    title: '',
    items: [createBlankItem()],
    recurrence: 'daily',
    recurrenceInterval: '1',
    dueTime: DEFAULT_DUE_TIME,
    otherDueTimes: [],
    assetIds: [],
    startsOn,
    defaultAssigneeId: null,
    runsDuringClosedPeriod: false,
  };
}

export function toTemplateValues(template: CheckTemplate): TemplateValues {
  const [dueTime = DEFAULT_DUE_TIME, ...otherDueTimes] = template.dueTimes;
  return {
    title: template.title,
    items: template.items.map(toItemValues),
    recurrence: template.recurrence,
    recurrenceInterval: String(template.recurrenceInterval),
    dueTime,
    otherDueTimes,
    assetIds: template.assetIds,
    startsOn: template.startsOn,
    defaultAssigneeId: template.defaultAssigneeId,
    runsDuringClosedPeriod: template.runsDuringClosedPeriod,
  };
}

/** Returns a copy of `template` for `parkId`. In another park it checks the `assets` of `assetTypes`. */
export function toCopyValues(
  template: CheckTemplate,
  parkId: string,
  assets: Asset[],
  assetTypes: string[],
): TemplateValues {
  const isSamePark = template.parkId === parkId;
  return {
    ...toTemplateValues(template),
    title: isSamePark ? t('templates.editor.copyTitle', { title: template.title }) : template.title,
    assetIds: isSamePark
      ? template.assetIds.filter(id => assets.some(asset => asset.id === id))
      : [...new Set(assetTypes.flatMap(type => listAssetIdsOfType(assets, type)))],
    defaultAssigneeId: isSamePark ? template.defaultAssigneeId : null,
  };
}
