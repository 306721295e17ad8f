import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DraftFormScreen } from '../../components/form/DraftFormScreen';
import { MoreOptions } from '../../components/form/MoreOptions';
import { ParkField } from '../../components/form/ParkField';
import { JobBasicFields } from '../../components/jobs/JobBasicFields';
import type { JobValues } from '../../components/jobs/jobForm';
import { JobPlanningFields } from '../../components/jobs/JobPlanningFields';
import { useNewJobForm } from '../../components/jobs/useNewJobForm';
import { PhotoField } from '../../components/photos/PhotoField';
import { useDraft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../utils/toast';

const PARK_SCOPED_FIELDS = ['assigneeId', 'assetId', 'sourceIncidentId', 'sourceRecordId'] as const;

export function JobReportScreen({ route, navigation }: ScreenProps<'JobReport'>) {
  const { t } = useTranslation();
  const { parkId: routeParkId = '', moduleKey, assetId } = route.params ?? {};
  const draft = useDraft<JobValues>(assetId ? `job:${assetId}` : 'job');
  const form = useNewJobForm(draft, { parkId: routeParkId, moduleKey, assetId }, () => {
    navigation.goBack();
    showSuccessToast(t('jobs.form.saved'));
  });
  const { control, setValue } = form;
  const parkId = useWatch({ control, name: 'parkId' });
  const previousParkId = useRef(draft.initialValues?.parkId ?? parkId);
  const [isExpanded, setIsExpanded] = useState(Boolean(assetId ?? draft.initialValues));

  useEffect(() => {
    if (parkId !== previousParkId.current) {
      previousParkId.current = parkId;
      PARK_SCOPED_FIELDS.forEach(fieldName => setValue(fieldName, null));
    }
  }, [parkId, setValue]);

  return (
    <DraftFormScreen
      title={t('jobs.reportFault')}
      parkId={parkId}
      draft={draft}
      form={form}
      submitLabel={t('jobs.form.submit')}
    >
      <ParkField control={control} name="parkId" />
      <JobBasicFields control={control} />
      <PhotoField control={control} name="photoIds" label={t('jobs.fields.photos')} isOptional />
      <MoreOptions
        hint={t('jobs.fields.moreOptionsHint')}
        isExpanded={isExpanded}
        onToggle={setIsExpanded}
      >
        <JobPlanningFields control={control} />
      </MoreOptions>
    </DraftFormScreen>
  );
}
