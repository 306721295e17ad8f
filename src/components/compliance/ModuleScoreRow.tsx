import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ModuleCompliance } from '../../api/generatedApi';
import { useSheet } from '../../hooks/useSheet';
import { formatScore } from '../../utils/compliance';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';
import { ComplianceRing } from './ComplianceRing';
import { OutcomeBar } from './OutcomeBar';
import { OutcomeCard } from './OutcomeCard';
import { type OutcomeFilter, OUTCOMES } from './outcomes';

interface ModuleScoreRowProps {
  summary: ModuleCompliance;
  onSelect(filter: OutcomeFilter): void;
}

/** A module's score. It opens a sheet of the module's outcomes. */
export function ModuleScoreRow({ summary, onSelect }: ModuleScoreRowProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { moduleKey, compliancePercent, doneCount, scoredCount } = summary;
  const title = t(`moduleNames.${moduleKey}`);
  const illustration = <ModuleIllustration moduleKey={moduleKey} size={44} />;
  const doneText = t('dashboard.score.done', { doneCount, count: scoredCount });
  const problemTexts = OUTCOMES.map(
    ({ filter, countField }) =>
      filter !== 'onTime' &&
      summary[countField] > 0 &&
      t(`dashboard.outcomes.${filter}.count`, { count: summary[countField] }),
  );

  return (
    <>
      <ListRow
        title={title}
        subtitle={joinDetails(...problemTexts) || doneText}
        leading={illustration}
        trailing={<ComplianceRing percent={compliancePercent} size={48} />}
        onPress={sheet.open}
      >
        <View className="pt-1.5">
          <OutcomeBar summary={summary} />
        </View>
      </ListRow>
      <Sheet
        sheet={sheet}
        title={title}
        subtitle={joinDetails(formatScore(compliancePercent), doneText)}
        leading={illustration}
      >
        <OutcomeCard
          summary={summary}
          onSelect={filter => sheet.closeThen(() => onSelect(filter))}
        />
      </Sheet>
    </>
  );
}
