import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime } from '../../utils/time';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';
import { PhotoGallery } from '../photos/PhotoGallery';
import { IncidentBadges } from './IncidentBadges';
import { SEVERITY_TONES, TYPE_ICONS } from './incidentOptions';
import type { LocalIncident } from './localIncident';

/** What happened, where and when. `children` appear at the bottom. */
export function IncidentCard({
  incident,
  children,
}: PropsWithChildren<{ incident: LocalIncident }>) {
  const { t } = useTranslation();
  const { type, severity } = incident;
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={TYPE_ICONS[type]} tone={SEVERITY_TONES[severity]} />
        <View className="flex-1">
          <AppText variant="heading">{incident.location || t(`incidents.types.${type}`)}</AppText>
          <AppText variant="caption" color="foreground-muted">
            {formatDateTime(incident.occurredAt)}
          </AppText>
        </View>
      </View>
      <IncidentBadges incident={incident} />
      <AppText variant="input" selectable>
        {incident.description}
      </AppText>
      <PhotoGallery photoIds={incident.photoIds} />
      {incident.status === 'closed' && incident.closureNote !== null && (
        <Notice tone="success" title={t('incidents.close.label')} message={incident.closureNote} />
      )}
      {children}
    </Card>
  );
}
