import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type ExportDataset } from '../../api/generatedApi';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMembership } from '../../hooks/useMembership';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { formatReportRange } from '../../utils/reportPeriods';
import { showErrorToast } from '../../utils/toast';
import { downloadGeneratedFile, getApiPath } from './downloads';
import type { ReportSelection } from './reportForm';

/** Downloads one CSV at a time and opens the share sheet. Leaving the screen cancels it. */
export function useShareCsv() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { parks } = useMembership();
  const { fileStore, shareSheet } = useServices();
  const [latestDataset, setLatestDataset] = useState<ExportDataset>();
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  /** Incidents have no module or asset, and training has no period either. */
  function narrowSelection(dataset: ExportDataset, { scope, subject }: ReportSelection) {
    const { parkId, startsOn, endsOn } = scope;
    const parkName = parks.find(park => park.id === parkId)?.name;
    switch (dataset) {
      case 'training-records':
        return { query: { parkId }, nameParts: [parkName] };
      case 'incidents':
        return {
          query: { parkId, startsOn, endsOn },
          nameParts: [parkName, formatReportRange(scope)],
        };
      default:
        return { query: scope, nameParts: [subject, formatReportRange(scope)] };
    }
  }

  async function shareCsv(dataset: ExportDataset, selection: ReportSelection) {
    setLatestDataset(dataset);
    abortController.current = new AbortController();
    const { query, nameParts } = narrowSelection(dataset, selection);
    const apiPath = getApiPath(api.endpoints.getCsvExport, { ...query, dataset });
    const displayName = [t(`reports.csv.${dataset}.title`), ...nameParts].join(', ');
    const path = await dispatch(
      downloadGeneratedFile(apiPath, 'csv', abortController.current.signal),
    );
    await shareSheet
      .shareFile({ path, displayName, mimeType: 'text/csv' })
      .finally(() => fileStore.removePath(path));
  }

  const { run, isBusy } = useAsyncAction(shareCsv, message => {
    if (!abortController.current?.signal.aborted) {
      showErrorToast(message);
    }
  });
  return { shareCsv: run, busyDataset: isBusy ? latestDataset : undefined };
}
