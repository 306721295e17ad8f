import { useState } from 'react';
import { api, type ListReadingsApiArg } from '../../../api/generatedApi';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { joinDetails } from '../../../utils/text';
import { Chip } from '../../common/Chip';
import { ChipBar } from '../../common/ChipBar';
import { SkeletonBlock } from '../../common/SkeletonBlock';
import { ReadingCard } from './ReadingCard';

interface ReadingsPanelProps {
  args: ListReadingsApiArg;
  assetName: string | null;
  now: Date;
}

/** One chart, with a chip for each of the asset's numeric items. */
export function ReadingsPanel({ args, assetName, now }: ReadingsPanelProps) {
  const { data, error } = useApiQuery(api.endpoints.listReadings, args);
  const [selectedId, setSelectedId] = useState<string>();
  const seriesList = data?.items ?? [];
  const series = seriesList.find(({ id }) => id === selectedId) ?? seriesList[0];
  if (!series) {
    return data || error ? null : <SkeletonBlock className="h-60 rounded-card" />;
  }
  return (
    <ReadingCard series={series} subtitle={joinDetails(assetName, series.checkTitle)} now={now}>
      {seriesList.length > 1 && (
        <ChipBar shouldWrap>
          {seriesList.map(({ id, item }) => (
            <Chip
              key={id}
              label={item.label}
              isSelected={id === series.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </ChipBar>
      )}
    </ReadingCard>
  );
}
