import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { UpdateCommentApiArg } from '../../api/generatedApi';
import { IconButton } from '../common/IconButton';
import { MessageComposer } from '../form/MessageComposer';
import { MentionPicker } from './MentionPicker';
import type { MentionInput } from './useMentionInput';

export type CommentContent = UpdateCommentApiArg['body'];

interface CommentInputProps {
  input: MentionInput;
  label: string;
  submitLabel: string;
  /** A rejection is shown above the field, and the text is kept. */
  onSubmit(content: CommentContent): Promise<void>;
}

export function CommentInput({ input, label, submitLabel, onSubmit }: CommentInputProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);

  function startMention() {
    input.startMention();
    inputRef.current?.focus();
  }

  return (
    <MessageComposer
      ref={inputRef}
      label={label}
      sendLabel={submitLabel}
      offlineMessage={t('comments.offline')}
      value={input.text}
      onChangeText={input.setText}
      onSelectionChange={event => input.setCaretIndex(event.nativeEvent.selection.end)}
      onSend={() => onSubmit({ body: input.text, mentionIds: input.getMentionIds() })}
      trailing={
        <IconButton
          icon="at"
          color="foreground-muted"
          label={t('comments.mention')}
          onPress={startMention}
        />
      }
    >
      <MentionPicker members={input.suggestions} onPick={input.pickMember} />
    </MessageComposer>
  );
}
