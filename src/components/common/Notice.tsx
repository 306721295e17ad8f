import clsx from 'clsx';
import { View } from 'react-native';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { type Tone, TONES } from '../../theme/tones';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { TextLink, type TextLinkProps } from './TextLink';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: TextLinkProps;
}

export function Notice({ message, title, tone = 'primary', icon, action }: NoticeProps) {
  const { background, color } = TONES[tone];
  useIosAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className={clsx('flex-row gap-2.5 rounded-control p-3', background)}
    >
      <InlineIcon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={color} />
      <View className="flex-1 items-start gap-0.5">
        {title ? (
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
        ) : null}
        <AppText color={color} className="w-full">
          {message}
        </AppText>
        {action && (
          <View className="pt-1.5">
            <TextLink {...action} />
          </View>
        )}
      </View>
    </View>
  );
}
