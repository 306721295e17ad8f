import { clsx } from 'clsx';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { type Tone, TONES } from '../../theme/tones';
import { joinDetails } from '../../utils/text';
import { formatRelativeDateTime } from '../../utils/time';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

export interface TimelineEntry {
  title: string;
  icon: IconName;
  tone: Tone;
  actorName: string | null;
  createdAt: string;
  note?: string | null;
}

/** What has happened to a record, oldest first. */
export function Timeline({ entries }: { entries: TimelineEntry[] }) {
  const now = useNow();
  return (
    <Card className="px-4 pt-4">
      {entries.map(({ title, icon, tone, actorName, createdAt, note }, index) => (
        <View key={index} accessible className="flex-row gap-3">
          <View className="items-center">
            <View
              className={clsx(
                'h-9 w-9 items-center justify-center rounded-full',
                TONES[tone].background,
              )}
            >
              <Icon name={icon} size={20} color={TONES[tone].color} />
            </View>
            {index < entries.length - 1 && <View className="w-0.5 flex-1 bg-border" />}
          </View>
          <View className="flex-1 pb-4">
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="foreground-muted">
              {joinDetails(actorName, formatRelativeDateTime(createdAt, now))}
            </AppText>
            {note ? <AppText className="mt-1">{note}</AppText> : null}
          </View>
        </View>
      ))}
    </Card>
  );
}
