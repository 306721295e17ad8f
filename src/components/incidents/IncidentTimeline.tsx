import { useTranslation } from 'react-i18next';
import type { IncidentDetail } from '../../api/generatedApi';
import { SectionHeading } from '../common/SectionHeading';
import { Timeline } from '../common/Timeline';
import { STATUS_STYLES } from './incidentOptions';

const EVENT_STYLES = {
  ...STATUS_STYLES,
  reported: { icon: 'flag-outline', tone: 'warning' },
  reopened: { icon: 'lock-open-variant-outline', tone: 'warning' },
  edited: { icon: 'pencil-outline', tone: 'neutral' },
  riddor_reported: { icon: 'scale-balance', tone: 'success' },
} as const;

export function IncidentTimeline({ incident }: { incident: IncidentDetail }) {
  const { t } = useTranslation();
  const { reportedByName, createdAt, events } = incident;
  const reportEvent = { kind: 'reported', actorName: reportedByName, createdAt } as const;
  return (
    <>
      <SectionHeading title={t('incidents.timeline.title')} />
      <Timeline
        entries={[reportEvent, ...events].map(event => ({
          ...event,
          ...EVENT_STYLES[event.kind],
          title: t(`incidents.timeline.${event.kind}`),
        }))}
      />
    </>
  );
}
