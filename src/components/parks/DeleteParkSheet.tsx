import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { type Park, useDeleteParkMutation } from '../../api/generatedApi';
import type { SheetController } from '../../hooks/useSheet';
import { useZodForm } from '../../hooks/useZodForm';
import { showSuccessToast } from '../../utils/toast';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';

/** Drops case, accents, spaces and punctuation, which phone keyboards change while typing. */
function normalizeName(name: string): string {
  return name.normalize('NFD').replace(/\W/g, '').toLowerCase();
}

export function DeleteParkSheet({ sheet, park }: { sheet: SheetController; park: Park }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deletePark] = useDeleteParkMutation();
  const form = useZodForm({
    schema: z.object({
      name: z
        .string()
        .refine(
          name => normalizeName(name) === normalizeName(park.name),
          t('parks.delete.mismatch'),
        ),
    }),
    defaultValues: { name: '' },
    async onSubmit({ name }) {
      await deletePark({ id: park.id, name }).unwrap();
      sheet.closeThen(() => {
        showSuccessToast(t('parks.delete.done', { name: park.name }));
        navigation.goBack();
      });
    },
  });

  function dismissSheet() {
    form.reset();
    sheet.close();
  }

  return (
    <Sheet
      sheet={sheet}
      title={t('parks.delete.title', { name: park.name })}
      leading={<IconTile icon="trash-can-outline" tone="danger" />}
      footer={<SubmitButton form={form} variant="danger" label={t('parks.delete.confirm')} />}
      onDismiss={dismissSheet}
    >
      <AppText color="foreground-muted">{t('parks.delete.message')}</AppText>
      <TextField
        control={form.control}
        name="name"
        label={t('parks.delete.label')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Sheet>
  );
}
