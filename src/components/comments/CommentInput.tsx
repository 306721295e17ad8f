import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, TextInput, View } from 'react-native';
import type { UpdateCommentApiArg } from '../../api/generatedApi';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useColors } from '../../theme/colors';
import { MAX_FONT_SCALE } from '../common/AppText';
import { ConnectionNotice } from '../common/ConnectionNotice';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { FieldError } from '../form/FieldError';
import { MentionPicker } from './MentionPicker';
import type { MentionInput } from './useMentionInput';

interface CommentInputProps {
  input: MentionInput;
  label: string;
  submitLabel: string;
  /** A rejection is shown above the field, and the text is kept. */
  onSubmit(comment: UpdateCommentApiArg['body']): Promise<void>;
}

export function CommentInput({ input, label, submitLabel, onSubmit }: CommentInputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const inputRef = useRef<TextInput>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const submission = useAsyncAction(() => {
    setErrorMessage(undefined);
    return onSubmit({ body: input.text, mentionIds: input.getMentionIds() });
  }, setErrorMessage);
  const canSubmit = isOnline && input.text.trim() !== '';

  function startMention() {
    input.startMention();
    inputRef.current?.focus();
  }

  return (
    <View className="gap-2">
      <ConnectionNotice message={t('comments.offline')} />
      <MentionPicker members={input.suggestions} onPick={input.pickMember} />
      <FieldError message={errorMessage} />
      {(isOnline || input.text !== '') && (
        <View className="flex-row items-end gap-2">
          <View className="flex-1 flex-row items-end rounded-[26px] border border-border-input">
            <TextInput
              ref={inputRef}
              multiline
              aria-label={label}
              placeholder={label}
              placeholderTextColor={colors['foreground-muted']}
              value={input.text}
              onChangeText={input.setText}
              onSelectionChange={event => input.setCaretIndex(event.nativeEvent.selection.end)}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="max-h-32 min-h-[50px] min-w-0 flex-1 py-3.5 pl-4 font-regular text-[16px] text-foreground"
            />
            <IconButton
              icon="at"
              color="foreground-muted"
              label={t('comments.mention')}
              onPress={startMention}
            />
          </View>
          <Pressable
            role="button"
            aria-label={submitLabel}
            aria-busy={submission.isBusy}
            disabled={!canSubmit || submission.isBusy}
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
