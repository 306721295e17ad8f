import { useTranslation } from 'react-i18next';
import { describeFrequency } from '../../utils/schedule';
import { joinDetails } from '../../utils/text';
import { addCalendarDays, formatParkTime } from '../../utils/time';
import { OptionRow } from '../common/OptionRow';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';
import { getFrequencyGroup, type PlannedCheck } from './setupPlan';

interface PlannedCheckRowProps {
  check: PlannedCheck;
  /** The start of the whole schedule. */
  startsOn: string;
  isIncluded: boolean;
  onPress(): void;
}

export function PlannedCheckRow({ check, startsOn, isIncluded, onPress }: PlannedCheckRowProps) {
  const { t } = useTranslation();
  const { assetCount: count, startOffsetDays } = check;
  const day = formatParkTime(addCalendarDays(startsOn, startOffsetDays), 'EEE d MMM');
  const description = check.isAdded
    ? t('library.setup.review.extended', { count })
    : joinDetails(
        check.recurrence === 'daily' && check.dueTimes.join(', '),
        getFrequencyGroup(check) === 'rarer' && describeFrequency(check),
        startOffsetDays > 0 && t('library.setup.review.from', { day }),
        count > 1 && t('assets.count', { count }),
      );

  return (
    <OptionRow
      role="checkbox"
      option={{
        label: check.title,
        description,
        leading: <ModuleIllustration moduleKey={check.moduleKey} size={36} />,
      }}
      isSelected={isIncluded}
      onPress={onPress}
    />
  );
}
