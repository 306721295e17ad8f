import { useState } from 'react';
import type { Member, Mention } from '../../api/generatedApi';
import { useMembership } from '../../hooks/useMembership';
import { useParkMembers } from '../../hooks/useParkMembers';
import { completeMention, getMentionedIds, getMentionQuery } from '../../utils/mentions';
import { matchesSearch } from '../../utils/search';

function toMention({ id, displayName }: Member): Mention {
  return { memberId: id, displayName };
}

/** The state of a text input in which @ suggests the members of `parkId`. */
export function useMentionInput(parkId: string, initialText = '', initialMentions: Mention[] = []) {
  const { member: currentMember } = useMembership();
  const members = useParkMembers(parkId);
  const [text, setText] = useState(initialText);
  const [caretIndex, setCaretIndex] = useState(0);
  // These take precedence over another member who has the same name.
  const [pickedMentions, setPickedMentions] = useState(initialMentions);

  const query = getMentionQuery(text, caretIndex);
  const suggestions = members.filter(
    ({ id, displayName }) =>
      query !== undefined &&
      query !== `${displayName} ` &&
      id !== currentMember.id &&
      matchesSearch(displayName, query),
  );

  /** Replaces the text before the caret, which keeps its distance from the end. */
  function replaceText(newText: string) {
    setText(newText);
    setCaretIndex(newText.length - text.slice(caretIndex).length);
  }

  return {
    text,
    setText,
    setCaretIndex,
    suggestions,
    startMention() {
      if (query === undefined) {
        replaceText(`${text.slice(0, caretIndex).replace(/\S$/, '$& ')}@${text.slice(caretIndex)}`);
      }
    },
    pickMember(member: Member) {
      setPickedMentions([toMention(member), ...pickedMentions]);
      replaceText(completeMention(text, caretIndex, member.displayName));
    },
    getMentionIds: () =>
      getMentionedIds(text, [...pickedMentions, ...members.map(toMention)]).filter(memberId =>
        members.some(member => member.id === memberId),
      ),
  };
}

export type MentionInput = ReturnType<typeof useMentionInput>;
