import { type ComponentRef, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import type { SupportTicket } from '../../api/generatedApi';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useContentPadding } from '../../hooks/useContentPadding';
import { Notice } from '../common/Notice';
import { AvailabilityCard } from './AvailabilityCard';
import { DeviceDetails } from './DeviceDetails';
import { MessageList } from './MessageList';
import { TicketStatusButton } from './TicketStatusButton';

/** Scrolls to the end when it opens and when a message is added. */
export function TicketThread({ ticket }: { ticket: SupportTicket }) {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardChatScrollView>>(null);
  return (
    <KeyboardChatScrollView
      ref={scrollViewRef}
      offset={bottomInset}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      <View className="gap-3">
        <AvailabilityCard />
        <MessageList messages={ticket.messages} />
        {ticket.status === 'open' ? (
          <TicketStatusButton ticket={ticket} />
        ) : (
          <Notice tone="neutral" icon="check-circle-outline" message={t('support.thread.closed')} />
        )}
        {ticket.device && (
          <View className="items-center">
            <DeviceDetails device={ticket.device} state="attached" />
          </View>
        )}
      </View>
    </KeyboardChatScrollView>
  );
}
