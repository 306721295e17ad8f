import { View } from 'react-native';
import type { PdfViewProps } from '../../src/services/Services';

/** Exposes `uri` as a prop. Fail it with `fireEvent(screen.getByTestId('pdf-view'), 'error')`. */
export function FakePdfView(props: PdfViewProps) {
  return <View testID="pdf-view" {...props} />;
}
