import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSheet } from '../../hooks/useSheet';
import { useZodForm } from '../../hooks/useZodForm';
import { showSuccessToast } from '../../utils/toast';
import { createRequiredTextSchema } from '../../utils/validation';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';

interface NameRowProps {
  label: string;
  name: string;
  hint?: string;
  requiredMessage: string;
  leading: ReactNode;
  onSave(name: string): Promise<unknown>;
}

/** Shows a name, and opens a sheet to change it. */
export function NameRow({ label, name, hint, requiredMessage, leading, onSave }: NameRowProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const form = useZodForm({
    schema: z.object({ name: createRequiredTextSchema(requiredMessage) }),
    defaultValues: { name },
    async onSubmit(values) {
      await onSave(values.name);
      sheet.closeThen(() => showSuccessToast(t('settings.nameSaved')));
    },
  });

  function openSheet() {
    form.reset({ name });
    sheet.open();
  }

  return (
    <>
      <ListRow
        title={label}
        subtitle={name}
        leading={leading}
        trailing={<Icon name="pencil-outline" />}
        onPress={openSheet}
      />
      <Sheet
        sheet={sheet}
        title={t('settings.changeName')}
        footer={<SubmitButton form={form} label={t('common.actions.save')} />}
      >
        <TextField
          control={form.control}
          name="name"
          label={label}
          hint={hint}
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      </Sheet>
    </>
  );
}
