import { View } from 'react-native';
import type { ComplianceSummary } from '../../api/generatedApi';
import { useColors } from '../../theme/colors';
import { SCORED_OUTCOMES } from './outcomes';

/** A stacked bar with one segment for each outcome in `summary`. */
export function OutcomeBar({ summary }: { summary: ComplianceSummary }) {
  const colors = useColors();
  return (
    <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
      {SCORED_OUTCOMES.filter(({ countField }) => summary[countField] > 0).map(
        ({ countField, barColor }) => (
          <View
            key={countField}
            className="min-w-1"
            style={{ flexGrow: summary[countField], backgroundColor: colors[barColor] }}
          />
        ),
      )}
    </View>
  );
}
