import { useTranslation } from 'react-i18next';
import type { CheckItem } from '../../../api/generatedApi';
import { getFailure } from '../../../utils/answers';
import type { Choice } from '../../form/ChoiceButton';
import { ChoiceGroup } from '../../form/ChoiceGroup';
import { Input } from '../../form/Input';
import { PhotoInput } from '../../photos/PhotoInput';
import type { AnswerValues } from './checkValues';
import { ReadingInput } from './ReadingInput';

interface AnswerInputProps {
  item: CheckItem;
  values: AnswerValues;
  hasError: boolean;
  onChange(changes: Partial<AnswerValues>): void;
  onBlur(): void;
}

/** The control for the kind of `item`. */
export function AnswerInput({ item, values, hasError, onChange, onBlur }: AnswerInputProps) {
  const { t } = useTranslation();
  const textProps = { hasError, onBlur, onChangeText: (text: string) => onChange({ text }) };

  function toChoice(value: boolean): Choice<boolean> {
    const [tone, icon] = getFailure(item, value)
      ? (['danger', 'close'] as const)
      : (['success', 'check'] as const);
    const label = t(value ? 'checks.answers.yes' : 'checks.answers.no');
    return { value, label, tone, icon: value === values.choice ? icon : undefined };
  }

  switch (item.kind) {
    case 'bool':
      return (
        <ChoiceGroup
          label={item.label}
          choices={[true, false].map(toChoice)}
          value={values.choice}
          onChange={choice => onChange({ choice })}
        />
      );
    case 'number':
      return <ReadingInput item={item} text={values.text} {...textProps} />;
    case 'text':
      return <Input aria-label={item.label} multiline value={values.text} {...textProps} />;
    case 'photo':
      return (
        <PhotoInput photoIds={values.photoIds} onChange={photoIds => onChange({ photoIds })} />
      );
  }
}
