import { Chip } from '../common/Chip';
import { ChipBar } from '../common/ChipBar';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  value: string;
  onSelect(suggestion: string): void;
}

/** One-tap values for a text field whose current text is `value`. */
export function SuggestionChips({ suggestions, value, onSelect }: SuggestionChipsProps) {
  return (
    <ChipBar>
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === value}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipBar>
  );
}
