import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DraftFormScreen } from '../../components/form/DraftFormScreen';
import { ParkField } from '../../components/form/ParkField';
import { IncidentFields } from '../../components/incidents/IncidentFields';
import {
  BLANK_INCIDENT_VALUES,
  createIncidentSchema,
  type IncidentValues,
} from '../../components/incidents/incidentForm';
import { useDefaultParkId } from '../../hooks/useDefaultParkId';
import { useDraft } from '../../hooks/useDraft';
import { useDraftAutosave } from '../../hooks/useDraftAutosave';
import { useGetNow } from '../../hooks/useNow';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../utils/toast';

export function IncidentReportScreen({ route, navigation }: ScreenProps<'IncidentReport'>) {
  const { t } = useTranslation();
  const getNow = useGetNow();
  const draft = useDraft<IncidentValues>('incident');
  const defaultParkId = useDefaultParkId(draft.initialValues?.parkId || route.params?.parkId);
  const [openedAt] = useState(() => getNow().toISOString());
  const form = useZodForm({
    schema: createIncidentSchema(getNow, openedAt),
    defaultValues: {
      ...BLANK_INCIDENT_VALUES,
      occurredAt: openedAt,
      ...draft.initialValues,
      parkId: defaultParkId,
    },
    canSubmitOffline: true,
    async onSubmit(values) {
      await draft.submit({
        kind: 'incident',
        parkId: values.parkId,
        moduleKey: 'incidents',
        title: t(`incidents.types.${values.type}`),
        subtitle: values.location || values.description,
        body: { ...values, clientId: draft.clientId },
      });
      navigation.goBack();
      showSuccessToast(t('incidents.form.saved'));
    },
  });
  useDraftAutosave(draft, form);
  const parkId = useWatch({ control: form.control, name: 'parkId' });

  return (
    <DraftFormScreen
      title={t('incidents.form.title')}
      parkId={parkId}
      draft={draft}
      form={form}
      submitLabel={t('incidents.form.submit')}
    >
      <ParkField control={form.control} name="parkId" />
      <IncidentFields control={form.control} />
    </DraftFormScreen>
  );
}
