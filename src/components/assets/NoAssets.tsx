import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import type { ModuleScope } from '../../navigation/DashboardNavigator';
import { EmptyState } from '../common/EmptyState';

export function NoAssets(scope: ModuleScope) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useMembership();
  const title = t('assets.empty.title');
  if (!isManager) {
    return (
      <EmptyState illustration="assets" title={title} message={t('assets.empty.staffMessage')} />
    );
  }
  return (
    <EmptyState
      illustration="assets"
      title={title}
      message={t('assets.empty.managerMessage')}
      action={{
        label: t('assets.add'),
        icon: 'plus',
        onPress: () => navigation.navigate('AssetEdit', scope),
      }}
      secondaryAction={{
        label: t('assets.addSeveral'),
        onPress: () => navigation.navigate('AssetBatch', scope),
      }}
    />
  );
}
