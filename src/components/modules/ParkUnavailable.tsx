import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';

/** Replaces a module screen whose park was deleted, or removed from the member, while it was open. */
export function ParkUnavailable() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('modules.title')} />}>
      <ScrollContent>
        <EmptyState
          illustration="notFound"
          title={t('common.errors.unavailableTitle')}
          message={t('modules.parkUnavailable')}
        />
      </ScrollContent>
    </Screen>
  );
}
