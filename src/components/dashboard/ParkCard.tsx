import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ParkSummary } from '../../api/generatedApi';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { type Stat, StatStrip } from '../common/StatStrip';
import { ParkCardHeader } from './ParkCardHeader';
import { ParkCardLink } from './ParkCardLink';

interface ParkCardProps {
  park: ParkSummary;
  hasSetupLink: boolean;
}

export const ParkCard = memo(function ParkCardContent({ park, hasSetupLink }: ParkCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const parkId = park.id;
  const stats: Stat[] = [
    {
      label: t('dashboard.card.overdue'),
      value: park.overdueCount,
      tone: 'danger',
      onPress: () => navigation.navigate('TaskList', { parkId, filter: 'overdue' }),
    },
    {
      label: t('dashboard.card.openIncidents'),
      value: park.openIncidentCount,
      tone: 'warning',
      onPress: () => navigation.navigate('IncidentList', { parkId, isOpenOnly: true }),
    },
    {
      label: t('dashboard.card.expiringDocuments'),
      value: park.expiringDocumentCount,
      tone: 'primary',
      onPress: () => navigation.navigate('Documents', { parkId, expiryStatus: 'expiring' }),
    },
  ];

  return (
    <Card role="group" aria-label={park.name}>
      <ParkCardHeader park={park} />
      <Divider />
      <StatStrip stats={stats} />
      {park.expiredDocumentCount > 0 && (
        <ParkCardLink
          tone="danger"
          icon="file-alert-outline"
          label={t('dashboard.card.expiredDocuments', { count: park.expiredDocumentCount })}
          onPress={() => navigation.navigate('Documents', { parkId, expiryStatus: 'expired' })}
        />
      )}
      {hasSetupLink && (
        <ParkCardLink
          tone="primary"
          icon="playlist-check"
          label={t('dashboard.card.setUp')}
          onPress={() => navigation.navigate('ParkSetup', { parkId })}
        />
      )}
    </Card>
  );
});
