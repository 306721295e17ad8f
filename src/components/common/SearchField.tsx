import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useColors } from '../../theme/colors';
import { MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_SEARCH_LENGTH = 120;

interface SearchFieldProps {
  /** The placeholder, also read by screen readers. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="flex-row items-center rounded-control border border-border-input bg-surface pl-3">
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors['foreground-muted']}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="min-h-touch min-w-0 flex-1 px-2 font-regular text-[16px] text-foreground"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="foreground-muted"
          label={t('common.actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
