import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { AppText } from '../common/AppText';
import { InputFrame } from '../form/InputFrame';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  onChange(code: string): void;
  hasError: boolean;
}

/** One transparent input over six boxes, so that paste and autofill deliver the whole code. */
export function CodeInput({ label, value, onChange, hasError }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} className="flex-1">
            <InputFrame hasError={hasError} isFocused={isFocused && index === activeIndex}>
              <View className="h-14 flex-1 items-center justify-center">
                <AppText variant="figure" maxFontSizeMultiplier={1.4}>
                  {value[index]}
                </AppText>
              </View>
            </InputFrame>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        // With `caretHidden`, Android would not offer its Paste menu.
        selectionColor="transparent"
        inputMode="numeric"
        autoComplete="one-time-code"
        // iOS sends no touches to a view whose opacity is below 0.01.
        className="absolute inset-0 text-[16px] text-transparent opacity-[0.02]"
      />
    </View>
  );
}
