import { useTranslation } from 'react-i18next';
import type { Incident } from '../../api/generatedApi';
import { useSheet } from '../../hooks/useSheet';
import { joinDetails } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RiddorDeadlineCard } from './RiddorDeadlineCard';
import { RiddorReportSheet } from './RiddorReportSheet';

interface RiddorSectionProps {
  incident: Incident;
  isReadOnly: boolean;
}

/** A manager's view of a flagged incident: its deadline, or the report that was recorded. */
export function RiddorSection({ incident, isReadOnly }: RiddorSectionProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { riddorDueOn, riddorReportedOn, riddorReference } = incident;
  const openSheet = isReadOnly ? undefined : sheet.open;
  return (
    <>
      {riddorDueOn && (
        <RiddorDeadlineCard incident={incident} dueOn={riddorDueOn} onRecord={openSheet} />
      )}
      {riddorReportedOn && riddorReference && (
        <Card>
          <ListRow
            leading={<IconTile icon="scale-balance" tone="success" />}
            title={t('incidents.riddor.reportedTitle')}
            subtitle={joinDetails(
              formatDate(riddorReportedOn),
              t('incidents.riddor.referenceValue', { reference: riddorReference }),
            )}
            onPress={openSheet}
          />
        </Card>
      )}
      <RiddorReportSheet sheet={sheet} incident={incident} />
    </>
  );
}
