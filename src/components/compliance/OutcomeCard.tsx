import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ComplianceSummary } from '../../api/generatedApi';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { OutcomeBar } from './OutcomeBar';
import { type OutcomeFilter, OUTCOMES } from './outcomes';

interface OutcomeCardProps {
  summary: ComplianceSummary;
  onSelect(filter: OutcomeFilter): void;
}

export function OutcomeCard({ summary, onSelect }: OutcomeCardProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <View className="p-4">
        <OutcomeBar summary={summary} />
      </View>
      {OUTCOMES.map(({ filter, countField, icon, tone }) => (
        <ListRow
          key={filter}
          title={t(`dashboard.outcomes.${filter}.title`)}
          subtitle={t(`dashboard.outcomes.${filter}.description`)}
          leading={<IconTile icon={icon} tone={tone} />}
          trailing={
            <View className="-mr-1 flex-row items-center">
              <AppText variant="heading" maxFontSizeMultiplier={1.3}>
                {formatCount(summary[countField])}
              </AppText>
              <Icon name="chevron-right" />
            </View>
          }
          onPress={() => onSelect(filter)}
        />
      ))}
    </RowGroup>
  );
}
