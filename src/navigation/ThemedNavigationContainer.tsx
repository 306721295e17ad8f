import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useColorScheme } from 'nativewind';
import { type PropsWithChildren, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useColors } from '../theme/colors';

export function ThemedNavigationContainer({ children }: PropsWithChildren) {
  const isDark = useColorScheme().colorScheme === 'dark';
  const colors = useColors();
  const theme = useMemo(
    () => ({
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.foreground,
        border: colors.border,
        notification: colors['action-danger'],
      },
    }),
    [isDark, colors],
  );

  return (
    <NavigationContainer theme={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </NavigationContainer>
  );
}
