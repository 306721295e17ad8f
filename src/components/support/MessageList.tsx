import { Fragment } from 'react';
import { View } from 'react-native';
import type { SupportMessage } from '../../api/generatedApi';
import { useNow } from '../../hooks/useNow';
import { groupBy } from '../../utils/collections';
import { formatRelativeDay, getParkDate } from '../../utils/time';
import { AppText } from '../common/AppText';
import { MessageBubble } from './MessageBubble';

export function MessageList({ messages }: { messages: SupportMessage[] }) {
  const now = useNow();
  return (
    <View className="gap-2.5">
      {groupBy(messages, message => getParkDate(message.at)).map(([date, dayMessages]) => (
        <Fragment key={date}>
          <AppText variant="caption" color="foreground-muted" className="text-center">
            {formatRelativeDay(date, now)}
          </AppText>
          {dayMessages.map(message => (
            <MessageBubble key={message.id} message={message} />
          ))}
        </Fragment>
      ))}
    </View>
  );
}
