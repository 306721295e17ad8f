import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../../hooks/useSheet';
import { LinkedJobs } from '../../jobs/LinkedJobs';
import { RaiseJobSheet } from '../../jobs/RaiseJobSheet';
import { buildJobPrefill } from './jobPrefill';
import type { LocalRecordDetail } from './localRecords';

interface RecordJobsProps {
  record: LocalRecordDetail;
  /** Opens the sheet on mount. */
  shouldOfferJob?: boolean;
}

/** The jobs raised from a failed check, and the sheet that raises one. */
export function RecordJobs({ record, shouldOfferJob = false }: RecordJobsProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { open: openSheet } = sheet;

  useEffect(() => {
    if (shouldOfferJob) {
      openSheet();
    }
  }, [shouldOfferJob, openSheet]);

  return (
    <>
      <LinkedJobs
        parkId={record.parkId}
        filter={{ sourceRecordId: record.id, sourceRecordClientId: record.clientId }}
        onRaise={openSheet}
      />
      <RaiseJobSheet
        sheet={sheet}
        subtitle={t('checks.job.subtitle', { count: record.failedCount })}
        prefill={buildJobPrefill(record)}
      />
    </>
  );
}
