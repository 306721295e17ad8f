import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Incident } from '../../api/generatedApi';
import type { SheetController } from '../../hooks/useSheet';
import { useZodForm } from '../../hooks/useZodForm';
import { showSuccessToast } from '../../utils/toast';
import { createRequiredTextSchema, MAX_LONG_TEXT_LENGTH } from '../../utils/validation';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { useUpdateIncident } from './useUpdateIncident';

interface StatusNoteSheetProps {
  sheet: SheetController;
  incident: Incident;
  transition: 'close' | 'reopen';
}

/** Asks for the note that closing or reopening an incident requires. */
export function StatusNoteSheet({ sheet, incident, transition }: StatusNoteSheetProps) {
  const { t } = useTranslation();
  const updateIncident = useUpdateIncident(incident.id);
  const isClosing = transition === 'close';
  const form = useZodForm({
    schema: z.object({
      note: createRequiredTextSchema(t(`incidents.${transition}.required`), MAX_LONG_TEXT_LENGTH),
    }),
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      await updateIncident(
        isClosing
          ? { status: 'closed', closureNote: note }
          : { status: 'open', reopenReason: note },
      );
      sheet.closeThen(() => {
        form.reset();
        showSuccessToast(t(`incidents.${transition}.done`));
      });
    },
  });
  return (
    <Sheet
      sheet={sheet}
      title={t(`incidents.${transition}.title`)}
      subtitle={t(`incidents.${transition}.subtitle`)}
      leading={
        <IconTile icon={isClosing ? 'lock-outline' : 'lock-open-variant-outline'} tone="primary" />
      }
      footer={<SubmitButton form={form} label={t(`incidents.${transition}.action`)} />}
    >
      {isClosing && incident.riddorDueOn !== null && (
        <Notice tone="warning" message={t('incidents.close.riddorOutstanding')} />
      )}
      <TextField
        control={form.control}
        name="note"
        label={t(`incidents.${transition}.label`)}
        placeholder={t(`incidents.${transition}.placeholder`)}
        hint={t('incidents.fields.publicHint')}
        multiline
      />
    </Sheet>
  );
}
