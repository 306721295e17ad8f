import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useCreateSupportTicketMutation } from '../../api/generatedApi';
import { ConnectionNotice } from '../../components/common/ConnectionNotice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { FormBody } from '../../components/form/FormBody';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { AvailabilityCard } from '../../components/support/AvailabilityCard';
import { DeviceDetails } from '../../components/support/DeviceDetails';
import { TicketHistory } from '../../components/support/TicketHistory';
import { UnreadReplyNotice } from '../../components/support/UnreadReplyNotice';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { useZodForm } from '../../hooks/useZodForm';
import { useServices } from '../../services/ServicesContext';
import { showSuccessToast } from '../../utils/toast';
import { ticketSchema, type TicketValues } from './ticketSchema';

export function SupportScreen() {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const [createTicket] = useCreateSupportTicketMutation();
  const [sentTicketId, setSentTicketId] = useState<string>();
  const sendRequest = useIdempotentRequest((values: TicketValues, clientId) =>
    createTicket({ body: { ...values, device: deviceInfo, clientId } }).unwrap(),
  );
  const form = useZodForm({
    schema: ticketSchema,
    defaultValues: { subject: '', message: '' },
    async onSubmit(values) {
      const ticket = await sendRequest(values);
      Keyboard.dismiss();
      form.reset();
      setSentTicketId(ticket.id);
      showSuccessToast(t('support.form.sent'));
    },
  });

  const submitButton = <SubmitButton form={form} icon="send" label={t('support.form.send')} />;

  return (
    <Screen header={<ScreenHeader title={t('support.title')} />}>
      {/* A permanent footer would appear to belong to the thread under the form. */}
      <FormBody footer={isKeyboardVisible && submitButton}>
        <UnreadReplyNotice />
        <AvailabilityCard />
        <ConnectionNotice message={t('support.form.offline')} />
        <TextField
          control={form.control}
          name="subject"
          label={t('support.form.subject')}
          placeholder={t('support.form.subjectPlaceholder')}
          enterKeyHint="next"
        />
        <TextField
          control={form.control}
          name="message"
          label={t('support.form.message')}
          placeholder={t('support.form.messagePlaceholder')}
          multiline
        />
        <DeviceDetails device={deviceInfo} state="toAttach" />
        {!isKeyboardVisible && <View className="gap-2">{submitButton}</View>}
        <TicketHistory revealedId={sentTicketId} onRevealed={() => setSentTicketId(undefined)} />
      </FormBody>
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
