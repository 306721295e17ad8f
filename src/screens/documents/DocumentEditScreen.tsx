import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { DocumentForm } from '../../components/documents/DocumentForm';
import { RenewalForm } from '../../components/documents/RenewalForm';
import { FormLoader } from '../../components/form/FormLoader';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../../navigation/types';

export function DocumentEditScreen({ route, navigation }: ScreenProps<'DocumentEdit'>) {
  const { t } = useTranslation();
  const { documentId: id, isRenewal } = route.params;
  const query = useApiQuery(api.endpoints.getDocument, { id });
  return (
    <FormLoader
      query={query}
      title={t(isRenewal ? 'documents.form.renewTitle' : 'documents.form.editTitle')}
    >
      {document =>
        isRenewal ? (
          <RenewalForm
            document={document}
            onRenewed={documentId => navigation.popTo('DocumentDetail', { documentId })}
          />
        ) : (
          <DocumentForm document={document} onSaved={navigation.goBack} />
        )
      }
    </FormLoader>
  );
}
