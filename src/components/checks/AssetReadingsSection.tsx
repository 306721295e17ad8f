import { useTranslation } from 'react-i18next';
import { api, type Asset } from '../../api/generatedApi';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useNow } from '../../hooks/useNow';
import { SectionHeading } from '../common/SectionHeading';
import { ReadingCard } from './records/ReadingCard';

/** Renders nothing until the asset has a numeric reading. */
export function AssetReadingsSection({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const now = useNow();
  const { data } = useApiQuery(api.endpoints.listReadings, {
    parkId: asset.parkId,
    assetId: asset.id,
  });
  if (!data?.items.length) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('records.readings.title')} />
      {data.items.map(series => (
        <ReadingCard key={series.id} series={series} subtitle={series.checkTitle} now={now} />
      ))}
    </>
  );
}
