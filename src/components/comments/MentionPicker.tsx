import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';
import type { Member } from '../../api/generatedApi';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';

const MAX_SUGGESTION_COUNT = 20;

interface MentionPickerProps {
  members: Member[];
  onPick(member: Member): void;
}

export function MentionPicker({ members, onPick }: MentionPickerProps) {
  const { t } = useTranslation();
  if (members.length === 0) {
    return null;
  }
  return (
    <ScrollView
      className="-mx-4 max-h-[168px]"
      keyboardShouldPersistTaps="always"
      nestedScrollEnabled
    >
      {members.slice(0, MAX_SUGGESTION_COUNT).map(member => (
        <Pressable
          key={member.id}
          role="button"
          aria-label={t('comments.mentionMember', { name: member.displayName })}
          onPress={() => onPick(member)}
          className="min-h-touch flex-row items-center gap-3 px-4 active:bg-surface-muted"
        >
          <Avatar name={member.displayName} size={32} />
          <AppText variant="bodyStrong" numberOfLines={1} className="flex-1">
            {member.displayName}
          </AppText>
          <AppText variant="caption" color="foreground-muted">
            {t(`common.roles.${member.role}`)}
          </AppText>
        </Pressable>
      ))}
    </ScrollView>
  );
}
