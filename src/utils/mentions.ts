import type { Mention } from '../api/generatedApi';

interface TextSegment {
  text: string;
  mention?: Mention;
}

/** An @ at the start of a word, followed by up to two words. */
const PARTIAL_MENTION_PATTERN = /(?:^|[\s(])@((?:[^\s@]+ ?[^\s@]*)?)$/;

/** Bounds the text that PARTIAL_MENTION_PATTERN scans on each keystroke. */
const MAX_PARTIAL_MENTION_LENGTH = 60;

function isWordCharacter(character = ''): boolean {
  return character.toLowerCase() !== character.toUpperCase() || /\d/.test(character);
}

/** Returns the name being typed after an @ at `caretIndex`, or undefined if there is none. */
export function getMentionQuery(text: string, caretIndex: number): string | undefined {
  const precedingText = text.slice(0, caretIndex).slice(-MAX_PARTIAL_MENTION_LENGTH);
  return PARTIAL_MENTION_PATTERN.exec(precedingText)?.[1];
}

/** Replaces the partial name that ends at `caretIndex` with `displayName` and a space. */
export function completeMention(text: string, caretIndex: number, displayName: string): string {
  const nameIndex = text.slice(0, caretIndex).lastIndexOf('@') + 1;
  return `${text.slice(0, nameIndex)}${displayName} ${text.slice(caretIndex).replace(/^ /, '')}`;
}

/** Of equally long names that match at `index`, the first in `candidates` wins. */
function findMentionAt(text: string, index: number, candidates: Mention[]): Mention | undefined {
  if (isWordCharacter(text[index - 1])) {
    return undefined;
  }
  const [longestMatch] = candidates
    .filter(({ displayName }) => {
      const endIndex = index + 1 + displayName.length;
      const name = text.slice(index + 1, endIndex);
      return name.toLowerCase() === displayName.toLowerCase() && !isWordCharacter(text[endIndex]);
    })
    .sort((first, second) => second.displayName.length - first.displayName.length);
  return longestMatch;
}

/** Splits `text` around each "@Full Name" of one of `candidates`, in any letter case. */
export function splitByMentions(text: string, candidates: Mention[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const { index } of text.matchAll(/@/g)) {
    const mention = index >= startIndex && findMentionAt(text, index, candidates);
    if (mention) {
      segments.push({ text: text.slice(startIndex, index) });
      startIndex = index + 1 + mention.displayName.length;
      segments.push({ text: text.slice(index, startIndex), mention });
    }
  }
  return [...segments, { text: text.slice(startIndex) }].filter(segment => segment.text !== '');
}

export function getMentionedIds(text: string, candidates: Mention[]): string[] {
  const segments = splitByMentions(text, candidates);
  return [...new Set(segments.flatMap(({ mention }) => mention?.memberId ?? []))];
}
