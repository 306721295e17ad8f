import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCreateClosedPeriodMutation,
  useDeleteClosedPeriodMutation,
  useUpdateClosedPeriodMutation,
} from '../../api/generatedApi';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { Notice } from '../../components/common/Notice';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { usePark } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useNow';
import { useSheet } from '../../hooks/useSheet';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/types';
import { pickChangedFields } from '../../utils/changes';
import { preventLineBreaks } from '../../utils/text';
import { addCalendarDays, countDaysBetween, formatDate } from '../../utils/time';
import { showSuccessToast } from '../../utils/toast';
import { closedPeriodSchema } from './closedPeriodSchema';

export function ClosedPeriodEditScreen({ navigation, route }: ScreenProps<'ClosedPeriodEdit'>) {
  const { parkId, period } = route.params;
  const { t } = useTranslation();
  const park = usePark(parkId);
  const today = useToday();
  const deleteSheet = useSheet();
  const [createPeriod] = useCreateClosedPeriodMutation();
  const [updatePeriod] = useUpdateClosedPeriodMutation();
  const [deletePeriod] = useDeleteClosedPeriodMutation();

  function closeScreen(toastMessage: string) {
    showSuccessToast(toastMessage);
    navigation.goBack();
  }

  const form = useZodForm({
    schema: closedPeriodSchema,
    defaultValues: period ?? { startsOn: '', endsOn: '', note: '' },
    async onSubmit(values) {
      const request = period
        ? updatePeriod({ id: period.id, body: pickChangedFields(period, values) })
        : createPeriod({ body: { ...values, parkId } });
      await request.unwrap();
      closeScreen(t('closedPeriods.saved'));
    },
  });
  const { startsOn, endsOn } = form.watch();
  const { trigger } = form;

  // The order error is shown on the last day, so changing the first day revalidates it.
  useEffect(() => {
    if (endsOn !== '') {
      trigger('endsOn');
    }
  }, [trigger, startsOn, endsOn]);

  const summary =
    startsOn !== '' && startsOn <= endsOn
      ? t('closedPeriods.summary', {
          duration: t('common.time.days', { count: countDaysBetween(startsOn, endsOn) + 1 }),
          date: preventLineBreaks(formatDate(addCalendarDays(endsOn, 1))),
        })
      : undefined;

  return (
    <FormScreen
      form={form}
      title={t(period ? 'closedPeriods.edit' : 'closedPeriods.add')}
      subtitle={park?.name}
      submitLabel={t('closedPeriods.submit')}
    >
      <DateTimeField
        control={form.control}
        name="startsOn"
        mode="date"
        label={t('closedPeriods.startsOn')}
        hint={startsOn !== '' && startsOn <= today ? t('closedPeriods.pastNote') : undefined}
      />
      <DateTimeField
        control={form.control}
        name="endsOn"
        mode="date"
        label={t('closedPeriods.endsOn')}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('closedPeriods.note')}
        placeholder={t('closedPeriods.notePlaceholder')}
        isOptional
        enterKeyHint="done"
      />
      <Notice icon="snowflake" title={summary} message={t('closedPeriods.explanation')} />
      {period && (
        <>
          <Button
            variant="dangerText"
            label={t('closedPeriods.delete')}
            onPress={deleteSheet.open}
          />
          <ConfirmSheet
            sheet={deleteSheet}
            title={t('closedPeriods.deleteTitle')}
            message={t('closedPeriods.deleteMessage')}
            confirmLabel={t('common.actions.delete')}
            onConfirm={async () => {
              await deletePeriod({ id: period.id }).unwrap();
              // Unsaved input would otherwise trigger the discard prompt.
              form.reset();
            }}
            onConfirmed={() => closeScreen(t('closedPeriods.deleted'))}
          />
        </>
      )}
    </FormScreen>
  );
}
