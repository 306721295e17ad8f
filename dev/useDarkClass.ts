import { useColorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';

/**
 * Keeps the `dark` class on <html> equal to the resolved colour scheme. In a browser, NativeWind
 * removes the class on every `colorScheme.set('system')`, even when the system scheme is dark.
 */
export function useDarkClass(): void {
  const isDark = useColorScheme().colorScheme === 'dark';

  useLayoutEffect(() => {
    const applyClass = () => document.documentElement.classList.toggle('dark', isDark);
    const observer = new MutationObserver(applyClass);
    applyClass();
    observer.observe(document.documentElement, { attributeFilter: ['class'] });
    return () => observer.disconnect();
  }, [isDark]);
}
