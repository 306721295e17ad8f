import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonBlock } from '../../components/common/SkeletonBlock';
import { DocumentMenu } from '../../components/documents/DocumentMenu';
import { DocumentViewer } from '../../components/documents/DocumentViewer';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useMembership';
import { useModuleSubtitle } from '../../hooks/useModuleSubtitle';
import type { ScreenProps } from '../../navigation/types';

export function DocumentDetailScreen({ route, navigation }: ScreenProps<'DocumentDetail'>) {
  const { t } = useTranslation();
  const { isManager } = useMembership();
  const query = useApiQuery(api.endpoints.getDocument, { id: route.params.documentId });
  // A training certificate belongs to a person, and is changed from their training record.
  const parkDocument = query.data?.holderMemberId ? undefined : query.data;
  const subtitle = useModuleSubtitle(parkDocument);
  return (
    <Screen
      header={
        <ScreenHeader
          title={query.data?.title ?? t('documents.document')}
          subtitle={subtitle}
          actions={isManager && parkDocument && <DocumentMenu document={parkDocument} />}
        />
      }
    >
      <QueryView
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock className="h-[480px] rounded-control" />
          </Skeleton>
        }
      >
        {document => (
          <DocumentViewer
            key={document.id}
            document={document}
            onSelectVersion={documentId => navigation.setParams({ documentId })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
