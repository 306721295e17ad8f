import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { toggleItem } from '../../utils/collections';
import { isDueAtEndOfDay } from '../../utils/schedule';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { StatStrip } from '../common/StatStrip';
import { DateTimeField } from '../form/DateTimeField';
import { PlannedCheckRow } from './PlannedCheckRow';
import {
  getFrequencyGroup,
  getSetupPlan,
  type SetupStepProps,
  type SetupValues,
} from './setupPlan';
import { StepHeading } from './StepHeading';

const FREQUENCY_GROUPS = ['daily', 'weekly', 'monthly', 'rarer', 'on_demand'] as const;

export function ReviewStep({
  control,
  facilities,
  values,
}: SetupStepProps & { values: SetupValues }) {
  const { t } = useTranslation();
  const now = useNow();
  const { field: exclusions } = useController({ control, name: 'excludedStarterKeys' });
  const { checks, newCheckCount, newAssetCount, dailyTaskCount } = getSetupPlan(facilities, values);
  const groups = FREQUENCY_GROUPS.map(key => ({
    key,
    checks: checks.filter(check => getFrequencyGroup(check) === key),
  })).filter(group => group.checks.length > 0);
  const hasEndOfDayTask = checks.some(
    check =>
      check.recurrence === 'daily' &&
      !check.isAdded &&
      isDueAtEndOfDay(values.startsOn, check.dueTimes, now),
  );

  if (checks.length === 0) {
    return <Notice tone="success" message={t('library.setup.review.nothingNew')} />;
  }

  return (
    <>
      <StepHeading
        title={t('library.setup.review.heading')}
        message={t('library.setup.review.message')}
      />
      <Card>
        <StatStrip
          stats={[
            { label: t('library.setup.review.checks'), value: newCheckCount, tone: 'primary' },
            { label: t('library.setup.review.assets'), value: newAssetCount, tone: 'primary' },
            { label: t('library.setup.review.dailyTasks'), value: dailyTaskCount, tone: 'primary' },
          ]}
        />
      </Card>
      <DateTimeField
        control={control}
        name="startsOn"
        mode="date"
        label={t('templates.editor.startsOn')}
        hint={hasEndOfDayTask ? t('library.setup.review.endOfDay') : undefined}
      />
      {groups.map(group => (
        <View key={group.key} className="gap-3">
          <SectionHeading title={t(`library.setup.review.groups.${group.key}`)} />
          <RowGroup>
            {group.checks.map(check => (
              <PlannedCheckRow
                key={check.key}
                check={check}
                startsOn={values.startsOn}
                isIncluded={!exclusions.value.includes(check.key)}
                onPress={() => exclusions.onChange(toggleItem(exclusions.value, check.key))}
              />
            ))}
          </RowGroup>
        </View>
      ))}
      <Notice tone="neutral" message={t('library.riskAssessmentNote')} />
    </>
  );
}
