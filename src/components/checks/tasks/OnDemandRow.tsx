import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../common/Badge';
import { ListRow } from '../../common/ListRow';
import { ModuleIllustration } from '../../illustrations/ModuleIllustration';
import type { OnDemandEntry } from './taskSections';

interface OnDemandRowProps {
  entry: OnDemandEntry;
  assetId?: string;
}

export function OnDemandRow({ entry: { parkId, template }, assetId }: OnDemandRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={template.title}
      subtitle={t('checks.onDemand')}
      leading={<ModuleIllustration moduleKey={template.moduleKey} size={44} />}
      badge={<Badge tone="primary" icon="play" label={t('tasks.start')} />}
      onPress={() =>
        navigation.navigate('CompleteCheck', { parkId, templateId: template.id, assetId })
      }
    />
  );
}
