import { Pressable } from 'react-native';
import { AppText } from './AppText';

export interface TextLinkProps {
  label: string;
  onPress(): void;
}

/** An inline action. The negative margin keeps its full touch target out of the layout. */
export function TextLink({ label, onPress }: TextLinkProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-my-3 min-h-touch min-w-touch items-end justify-center py-3 active:opacity-50"
    >
      <AppText variant="bodyStrong" color="primary">
        {label}
      </AppText>
    </Pressable>
  );
}
