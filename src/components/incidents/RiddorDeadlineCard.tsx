import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Incident } from '../../api/generatedApi';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { formatDate } from '../../utils/time';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { RiddorDeadlineBadge } from './RiddorDeadlineBadge';
import { RiddorGuideLink } from './RiddorGuideLink';
import { useIncidentAccess } from './useIncidentAccess';
import { useUpdateIncident } from './useUpdateIncident';

interface RiddorDeadlineCardProps {
  incident: Incident;
  dueOn: string;
  /** Undefined while the incident is read-only. */
  onRecord?(): void;
}

export function RiddorDeadlineCard({ incident, dueOn, onRecord }: RiddorDeadlineCardProps) {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const { isParkDeleted } = useIncidentAccess(incident);
  const update = useAsyncAction(useUpdateIncident(incident.id));
  const { isOverSevenDayInjury } = incident;
  return (
    <Card isAlert className="pt-1">
      <ListRow
        leading={<IconTile icon="scale-balance" tone="danger" />}
        title={t('incidents.riddor.heading')}
        subtitle={t('incidents.riddor.deadline', { date: formatDate(dueOn) })}
        badge={<RiddorDeadlineBadge dueOn={dueOn} now={now} />}
      />
      <View className="gap-3 px-4 pb-4">
        <View className="gap-1">
          <AppText>
            {t(`incidents.riddor.${isOverSevenDayInjury ? 'overSevenDayPeriod' : 'withoutDelay'}`)}
          </AppText>
          <AppText variant="caption" color="foreground-muted">
            {t('incidents.riddor.disclaimer')}
          </AppText>
        </View>
        <RiddorGuideLink />
        {onRecord && (incident.type === 'injury' || isOverSevenDayInjury) && (
          <SwitchRow
            label={t('incidents.riddor.overSevenDay')}
            description={t('incidents.riddor.overSevenDayHint')}
            value={isOverSevenDayInjury}
            isDisabled={!isOnline || update.isBusy}
            onChange={value => update.run({ isOverSevenDayInjury: value })}
          />
        )}
        {onRecord && <Button label={t('incidents.riddor.record')} onPress={onRecord} />}
        {!onRecord && !isParkDeleted && (
          <AppText color="foreground-muted">{t('incidents.riddor.reopenToRecord')}</AppText>
        )}
      </View>
    </Card>
  );
}
