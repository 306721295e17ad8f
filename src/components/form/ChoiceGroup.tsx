import { View } from 'react-native';
import { type Choice, ChoiceButton } from './ChoiceButton';

const MAX_ROW_LENGTH = 3;

interface ChoiceGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  choices: Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  isTiled?: boolean;
}

/** A few options side by side, up to three in a row. */
export function ChoiceGroup<Value>({
  label,
  choices,
  value,
  onChange,
  isTiled = false,
}: ChoiceGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map(choice => (
        <ChoiceButton
          key={String(choice.value)}
          choice={choice}
          isSelected={choice.value === value}
          isTile={isTiled}
          isContentSized={choices.length === MAX_ROW_LENGTH}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}
