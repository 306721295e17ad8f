import Toast from 'react-native-toast-message';

const ERROR_VISIBILITY_MS = 6000;

// A toast is drawn under an open sheet, so a sheet shows its own errors.

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message });
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: ERROR_VISIBILITY_MS });
}
