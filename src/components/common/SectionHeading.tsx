import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { TextLink, type TextLinkProps } from './TextLink';

export interface SectionHeadingProps {
  title: string;
  leading?: ReactNode;
  action?: TextLinkProps;
}

export function SectionHeading({ title, leading, action }: SectionHeadingProps) {
  return (
    <View className="flex-row items-center gap-2 pt-1">
      {leading}
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </View>
  );
}
