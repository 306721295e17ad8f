import type { ViewStyle } from 'react-native';

export const FLOATING_SHADOW: ViewStyle = { boxShadow: '0 6px 16px rgba(15, 23, 42, 0.28)' };
