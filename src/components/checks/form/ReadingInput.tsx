import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { CheckItem } from '../../../api/generatedApi';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { hasLimits } from '../../../utils/answers';
import { parseNumber, toggleSign } from '../../../utils/numbers';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { Input } from '../../form/Input';
import { RangeGauge } from './RangeGauge';
import { canBeNegative } from './readingSign';

const MAX_READING_LENGTH = 16;
/** A longer unit leaves too little room for the digits beside a gauge. */
const MAX_INLINE_UNIT_LENGTH = 5;

interface ReadingInputProps {
  item: CheckItem;
  text: string;
  hasError: boolean;
  onChangeText(text: string): void;
  onBlur(): void;
}

export function ReadingInput({ item, text, hasError, onChangeText, onBlur }: ReadingInputProps) {
  const { t } = useTranslation();
  const { label, unit = '' } = item;
  const isStacked = useIsCompact() || unit.length > MAX_INLINE_UNIT_LENGTH;
  const hasSignButton = canBeNegative(item);
  // A stacked gauge is drawn first, so that an error below stays next to the field.
  return (
    <View className={isStacked ? 'flex-col-reverse gap-2' : 'flex-row items-center gap-3'}>
      <View className={isStacked ? undefined : 'flex-[3]'}>
        <Input
          aria-label={label}
          isProminent
          inputMode="decimal"
          enterKeyHint="next"
          submitBehavior="submit"
          maxLength={MAX_READING_LENGTH}
          value={text}
          hasError={hasError}
          onChangeText={onChangeText}
          // Passing through an empty field, or choosing its sign first, is not yet an error.
          onBlur={() => text !== '' && text !== '-' && onBlur()}
          onSubmitEditing={() => KeyboardController.setFocusTo('next')}
          trailing={
            <>
              <AppText
                variant="caption"
                color="foreground-muted"
                className={hasSignButton ? '-mx-2' : '-ml-2 mr-4'}
              >
                {unit}
              </AppText>
              {hasSignButton && (
                <IconButton
                  icon="plus-minus-variant"
                  color="border-input"
                  label={t('checks.answers.toggleSign')}
                  onPress={() => onChangeText(toggleSign(text))}
                />
              )}
            </>
          }
        />
      </View>
      {hasLimits(item) && (
        <View className={isStacked ? undefined : 'flex-[2.5]'}>
          <RangeGauge item={item} value={parseNumber(text)} />
        </View>
      )}
    </View>
  );
}
