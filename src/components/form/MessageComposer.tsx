import { type ReactNode, type Ref, useState } from 'react';
import { ActivityIndicator, Pressable, TextInput, type TextInputProps, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useColors } from '../../theme/colors';
import { MAX_FONT_SCALE } from '../common/AppText';
import { ConnectionNotice } from '../common/ConnectionNotice';
import { Icon } from '../common/Icon';
import { FieldError } from './FieldError';

interface MessageComposerProps extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  label: string;
  sendLabel: string;
  offlineMessage: string;
  /** A button at the end of the field. */
  trailing?: ReactNode;
  /** A rejection is shown above the field. */
  onSend(): Promise<unknown>;
}

/** A thread's text field and send button. `children` appear above the field. */
export function MessageComposer({
  label,
  sendLabel,
  offlineMessage,
  trailing,
  onSend,
  children,
  ...inputProps
}: MessageComposerProps) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [errorMessage, setErrorMessage] = useState<string>();
  const submission = useAsyncAction(() => {
    setErrorMessage(undefined);
    return onSend();
  }, setErrorMessage);
  const canSend = isOnline && inputProps.value.trim() !== '' && !submission.isBusy;

  return (
    <View className="gap-2">
      <ConnectionNotice message={offlineMessage} />
      {children}
      <FieldError message={errorMessage} />
      {(isOnline || inputProps.value !== '') && (
        <View className="flex-row items-end gap-2">
          <View className="flex-1 flex-row items-end rounded-[26px] border border-border-input">
            <TextInput
              multiline
              aria-label={label}
              placeholder={label}
              placeholderTextColor={colors['foreground-muted']}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="max-h-32 min-h-[50px] min-w-0 flex-1 py-3.5 pl-4 font-regular text-[16px] text-foreground"
              {...inputProps}
            />
            <View className="min-w-4">{trailing}</View>
          </View>
          <Pressable
            role="button"
            aria-label={sendLabel}
            aria-busy={submission.isBusy}
            disabled={!canSend}
            onPress={() => submission.run()}
            className="h-control w-control items-center justify-center rounded-full bg-action active:opacity-70"
          >
            {submission.isBusy ? (
              <ActivityIndicator aria-hidden color={colors['on-brand']} />
            ) : (
              <Icon name="send" color="on-brand" />
            )}
          </Pressable>
        </View>
      )}
    </View>
  );
}
