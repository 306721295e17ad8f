import { type ComponentPropsWithRef, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** A FlashList cell. FlashList throws on a layout event that arrives after its row was removed. */
export function ListCell({ onLayout, ...props }: ComponentPropsWithRef<typeof View>) {
  const layoutHandler = useRef(onLayout);
  useLayoutEffect(() => {
    layoutHandler.current = onLayout;
    return () => {
      layoutHandler.current = undefined;
    };
  }, [onLayout]);

  return <View onLayout={event => layoutHandler.current?.(event)} {...props} />;
}
