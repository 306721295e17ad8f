import { useNow } from '../../../hooks/useNow';
import type { OutboxItem } from '../../../sync/types';
import type { Check } from './check';
import { CheckFlow } from './CheckFlow';

/** Reopens a refused record as it was answered, even if its task or template has since changed. */
export function CorrectedCheck({ item }: { item: OutboxItem<'checkRecord'> }) {
  const now = useNow();
  const { parkId, moduleKey, title, task, assetName = null, items = [] } = item;
  const { assetId = null, templateId = null, templateVersion = null } = item.body;
  const subject = { parkId, moduleKey, title, assetId, assetName, templateId, templateVersion };
  const check: Check = { ...subject, items, task };
  return <CheckFlow check={check} now={now} />;
}
