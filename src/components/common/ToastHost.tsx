import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { ToastCard } from './ToastCard';

const VISIBILITY_MS = 3000;
/** Clears the tab bar or footer and the floating button. */
const BOTTOM_CLEARANCE = 148;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} isError={false} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} isError />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // The library's own keyboard avoidance works on iOS only.
  const keyboardHeight = useKeyboardState(state => state.height);
  return (
    // A toast never takes a tap that was meant for the screen beneath it.
    <View className="pointer-events-none absolute inset-0 overflow-hidden">
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={Math.max(bottom, keyboardHeight) + BOTTOM_CLEARANCE}
        avoidKeyboard={false}
        visibilityTime={VISIBILITY_MS}
        swipeable={false}
      />
    </View>
  );
}
