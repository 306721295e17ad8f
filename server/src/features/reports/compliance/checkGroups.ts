import { isDeepStrictEqual } from 'node:util';
import { type Database, queryRows } from '../../../db/query.js';
import type { CheckItem } from '../../checkTemplates/schemas.js';
import { MODULE_KEYS, type ModuleKey } from '../../modules/moduleKeys.js';
import type { Entry } from './entryQueries.js';

/** The entries that answered one checklist, or a module's one-off tasks. */
export interface CheckGroup {
  title: string;
  items: CheckItem[];
  entries: Entry[];
  /** When this checklist replaced the previous one, if the report holds both. */
  changedAt?: Date;
}

export interface ModuleSection {
  moduleKey: ModuleKey;
  groups: CheckGroup[];
}

interface TemplateVersion extends Pick<CheckGroup, 'title' | 'items'> {
  templateId: string;
  version: number;
  createdAt: Date;
}

const getVersionKey = (templateId: string | null, version: number | null) =>
  `${templateId}:${version}`;

function listTemplateVersions(db: Database, entries: Entry[]) {
  return queryRows<TemplateVersion>(
    db,
    `SELECT * FROM check_template_versions WHERE template_id = ANY ($1)
     ORDER BY min(title) OVER (PARTITION BY template_id), template_id, version`,
    [[...new Set(entries.map(entry => entry.templateId))]],
  );
}

/** Consecutive versions share a group unless their title or items differ. */
function groupByChecklist(entries: Entry[], versions: TemplateVersion[]): CheckGroup[] {
  const usedKeys = new Set(
    entries.map(entry => getVersionKey(entry.templateId, entry.templateVersion)),
  );
  const groupByKey = new Map<string, CheckGroup>();
  const latestGroupByTemplateId = new Map<string, CheckGroup>();
  for (const { templateId, version, title, items, createdAt } of versions) {
    const key = getVersionKey(templateId, version);
    if (usedKeys.has(key)) {
      const previous = latestGroupByTemplateId.get(templateId);
      const isUnchanged = previous?.title === title && isDeepStrictEqual(previous.items, items);
      const group = isUnchanged
        ? previous
        : { title, items, entries: [], changedAt: previous && createdAt };
      groupByKey.set(key, group);
      latestGroupByTemplateId.set(templateId, group);
    }
  }

  const oneOffGroup: CheckGroup = { title: 'One-off tasks', items: [], entries: [] };
  for (const entry of entries) {
    const group = groupByKey.get(getVersionKey(entry.templateId, entry.templateVersion));
    (group ?? oneOffGroup).entries.push(entry);
  }
  return [...new Set(groupByKey.values()), oneOffGroup].filter(group => group.entries.length > 0);
}

export async function groupEntries(db: Database, entries: Entry[]): Promise<ModuleSection[]> {
  const versions = await listTemplateVersions(db, entries);
  return MODULE_KEYS.map(moduleKey => {
    const moduleEntries = entries.filter(entry => entry.moduleKey === moduleKey);
    return { moduleKey, groups: groupByChecklist(moduleEntries, versions) };
  }).filter(section => section.groups.length > 0);
}
