import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { useColors } from '../../theme/colors';
import type { PdfViewProps } from '../Services';

export function PdfView({ uri, onError }: PdfViewProps) {
  const colors = useColors();
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onError={() => onError()}
      style={[styles.pdf, { backgroundColor: colors.background }]}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1 } });
