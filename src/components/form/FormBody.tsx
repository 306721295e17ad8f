import {
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { ScreenFooter } from '../common/ScreenFooter';
import { FormScrollContext } from './FormScrollContext';

/** Leaves room under the caret for the field's border and error text. */
const CARET_CLEARANCE = 48;

interface FormBodyProps extends PropsWithChildren {
  footer: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** Scrolling content and a footer; the keyboard covers neither the footer nor the focused field. */
export function FormBody({ footer, onRefresh, children }: FormBodyProps) {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const scrollToField = useCallback((fieldView: View) => {
    if (contentRef.current) {
      fieldView.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y }),
      );
    }
  }, []);

  return (
    <FormScrollContext value={scrollToField}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + CARET_CLEARANCE}
        contentContainerStyle={padding}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} className="gap-4">
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <ScreenFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      ) : null}
    </FormScrollContext>
  );
}
