import clsx from 'clsx';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../../theme/colors';
import { MAX_FONT_SCALE } from '../common/AppText';
import { InputFrame } from './InputFrame';

export interface InputProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInput>;
  hasError?: boolean;
  /** Large bold digits, for a reading. */
  isProminent?: boolean;
  /** A unit or a button at the end of the field. */
  trailing?: ReactNode;
}

export function Input({ hasError, isProminent, trailing, onFocus, onBlur, ...props }: InputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame hasError={hasError} isFocused={isFocused}>
      <TextInput
        placeholderTextColor={colors['foreground-muted']}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        // The type scale is not used because a line height misaligns a single-line input on iOS.
        className={clsx(
          'min-w-0 flex-1 px-4 text-foreground',
          isProminent ? 'font-bold text-[22px]' : 'font-regular text-[16px]',
          props.multiline ? 'min-h-24 py-3.5' : 'min-h-control py-2',
        )}
        {...props}
      />
      {trailing}
    </InputFrame>
  );
}
