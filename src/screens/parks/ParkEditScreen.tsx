import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  type CreateParkApiArg,
  useCreateParkMutation,
  useUpdateParkMutation,
} from '../../api/generatedApi';
import { AppText } from '../../components/common/AppText';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { EmptyIllustration } from '../../components/illustrations/EmptyIllustration';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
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
  const createParkOnce = useIdempotentRequest((body: CreateParkApiArg['body'], clientId) =>
    createPark({ body: { ...body, clientId } }).unwrap(),
  );
  const [updatePark] = useUpdateParkMutation();
  const [defaultValues] = useState({ name: park?.name ?? '', postcode: park?.postcode ?? '' });
  const form = useZodForm({
    schema: parkSchema,
    defaultValues,
    async onSubmit(values) {
      if (parkId) {
        await updatePark({ id: parkId, body: pickChangedFields(defaultValues, values) }).unwrap();
      } else {
        await createParkOnce(values);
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
      {mode === 'add' && (
        <View className="items-center gap-3 py-2">
          <EmptyIllustration name="parks" />
          <AppText color="foreground-muted" className="text-center">
            {t('parks.add.introduction')}
          </AppText>
        </View>
      )}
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
