import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateParkMutation, useUpdateParkMutation } from '../../api/generatedApi';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { usePark } from '../../hooks/useMembership';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../navigation/types';
import { pickChangedFields } from '../../utils/changes';
import { showSuccessToast } from '../../utils/toast';
import { parkSchema } from '../../utils/validation';

export function ParkEditScreen({ navigation, route }: ScreenProps<'ParkEdit'>) {
  const { t } = useTranslation();
  const parkId = route.params?.parkId;
  const park = usePark(parkId);
  const mode = parkId ? 'edit' : 'add';
  const [createPark] = useCreateParkMutation();
  const [updatePark] = useUpdateParkMutation();
  const [defaultValues] = useState({ name: park?.name ?? '', postcode: park?.postcode ?? '' });
  const form = useZodForm({
    schema: parkSchema,
    defaultValues,
    async onSubmit(values) {
      if (parkId) {
        await updatePark({ id: parkId, body: pickChangedFields(defaultValues, values) }).unwrap();
      } else {
        await createPark({ body: values }).unwrap();
      }
      showSuccessToast(t(`parks.${mode}.done`, { name: values.name }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t(`parks.${mode}.title`)}
      subtitle={park?.name}
      form={form}
      submitLabel={t(`parks.${mode}.action`)}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('common.parkName')}
        autoCapitalize="words"
        enterKeyHint="next"
      />
      <TextField
        control={form.control}
        name="postcode"
        label={t('common.postcode')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
