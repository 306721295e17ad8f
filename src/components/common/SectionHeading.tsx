import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { TextLink, type TextLinkProps } from './TextLink';

export interface SectionHeadingProps {
  title: string;
  leading?: ReactNode;
  action?: TextLinkProps;
}

/** `action` moves under the title where both do not fit on one line. */
export function SectionHeading({ title, leading, action }: SectionHeadingProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1 pt-1">
      <View className="max-w-full flex-row items-center gap-2">
        {leading}
        <AppText role="heading" variant="heading" className="shrink">
          {title}
        </AppText>
      </View>
      {action && <TextLink {...action} />}
    </View>
  );
}
