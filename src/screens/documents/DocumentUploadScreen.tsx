import { DocumentForm } from '../../components/documents/DocumentForm';
import type { ScreenProps } from '../../navigation/types';

export function DocumentUploadScreen({ route, navigation }: ScreenProps<'DocumentUpload'>) {
  return <DocumentForm scope={route.params} onSaved={navigation.goBack} />;
}
