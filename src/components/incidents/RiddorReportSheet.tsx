import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Incident } from '../../api/generatedApi';
import { useGetNow } from '../../hooks/useNow';
import type { SheetController } from '../../hooks/useSheet';
import { useZodForm } from '../../hooks/useZodForm';
import { getParkDate } from '../../utils/time';
import { showSuccessToast } from '../../utils/toast';
import { createRequiredTextSchema } from '../../utils/validation';
import { IconTile } from '../common/IconTile';
import { Sheet } from '../common/Sheet';
import { DateTimeField } from '../form/DateTimeField';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { useUpdateIncident } from './useUpdateIncident';

interface RiddorReportSheetProps {
  sheet: SheetController;
  incident: Incident;
}

export function RiddorReportSheet({ sheet, incident }: RiddorReportSheetProps) {
  const { t } = useTranslation();
  const getNow = useGetNow();
  const updateIncident = useUpdateIncident(incident.id);
  const form = useZodForm({
    schema: z.object({
      riddorReportedOn: z.string(),
      riddorReference: createRequiredTextSchema(t('incidents.riddor.referenceRequired')),
    }),
    defaultValues: {
      riddorReportedOn: incident.riddorReportedOn ?? getParkDate(getNow()),
      riddorReference: incident.riddorReference ?? '',
    },
    async onSubmit(values) {
      await updateIncident(values);
      sheet.closeThen(() => showSuccessToast(t('incidents.riddor.recorded')));
    },
  });
  return (
    <Sheet
      sheet={sheet}
      title={t('incidents.riddor.record')}
      subtitle={t('incidents.riddor.recordSubtitle')}
      leading={<IconTile icon="scale-balance" tone="primary" />}
      footer={<SubmitButton form={form} label={t('common.actions.save')} />}
    >
      <DateTimeField
        control={form.control}
        name="riddorReportedOn"
        label={t('incidents.riddor.reportedOn')}
        mode="date"
      />
      <TextField
        control={form.control}
        name="riddorReference"
        label={t('incidents.riddor.reference')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
