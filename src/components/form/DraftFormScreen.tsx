import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { type DraftController, useIsDraftSaved } from '../../hooks/useDraft';
import { usePark } from '../../hooks/useMembership';
import type { FormSubmission } from '../../hooks/useZodForm';
import { joinDetails } from '../../utils/text';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { DraftNotice } from './DraftNotice';
import { FormBody } from './FormBody';
import { SubmitButton } from './SubmitButton';

interface DraftFormScreenProps extends PropsWithChildren {
  title: string;
  parkId: string;
  draft: DraftController<unknown>;
  form: FormSubmission;
  submitLabel: string;
}

/** A form that saves to `draft` and submits to the outbox, so closing it loses nothing. */
export function DraftFormScreen({
  title,
  parkId,
  draft,
  form,
  submitLabel,
  children,
}: DraftFormScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const park = usePark(parkId);
  const isSaved = useIsDraftSaved(draft);
  const subtitle = joinDetails(park?.name, isSaved && t('common.draft.saved'));

  function openBlankForm() {
    const params = { ...route.params, draftClientId: undefined };
    navigation.dispatch(StackActions.replace(route.name, params));
  }

  return (
    <Screen
      background="surface"
      header={<ScreenHeader exit="close" title={title} subtitle={subtitle} />}
    >
      <FormBody footer={<SubmitButton form={form} label={submitLabel} />}>
        <DraftNotice draft={draft} onRestart={openBlankForm} />
        {children}
      </FormBody>
    </Screen>
  );
}
