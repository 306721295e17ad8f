import { useTranslation } from 'react-i18next';
import type { Incident } from '../../api/generatedApi';
import { DetailRow } from '../common/DetailRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';

export function IncidentDetails({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const { people, actions, isRedacted } = incident;
  const blankText = t('incidents.detail.noneRecorded');
  return (
    <>
      <RowGroup>
        {!isRedacted && (
          <DetailRow label={t('incidents.fields.people')} value={people || blankText} />
        )}
        <DetailRow label={t('incidents.fields.actions')} value={actions || blankText} />
      </RowGroup>
      {isRedacted && (
        <Notice tone="neutral" icon="eye-off-outline" message={t('incidents.detail.redacted')} />
      )}
    </>
  );
}
