import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetController {
  isOpen: boolean;
  open(): void;
  close(): void;
  /** Runs `callback` once the sheet has gone: iOS cannot present anything while it is closing. */
  closeThen(callback: () => void): void;
  /** Called by Sheet when its closing animation ends, or when it unmounts. */
  handleHidden(): void;
}

export function useSheet(): SheetController {
  const [isOpen, setIsOpen] = useState(false);
  const pendingCallback = useRef<() => void>(undefined);
  const isPresented = useRef(false);

  const actions = useMemo(
    () => ({
      open() {
        Keyboard.dismiss();
        isPresented.current = true;
        setIsOpen(true);
      },
      close: () => setIsOpen(false),
      closeThen(callback: () => void) {
        setIsOpen(false);
        if (isPresented.current) {
          pendingCallback.current = callback;
        } else {
          callback();
        }
      },
      handleHidden() {
        const callback = pendingCallback.current;
        pendingCallback.current = undefined;
        isPresented.current = false;
        callback?.();
      },
    }),
    [],
  );

  return useMemo(() => ({ isOpen, ...actions }), [isOpen, actions]);
}
