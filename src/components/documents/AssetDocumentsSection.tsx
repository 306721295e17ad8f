import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../api/generatedApi';
import { useDocumentList } from '../../hooks/useDocumentList';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useNow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { SectionPlaceholder } from '../common/SectionPlaceholder';
import { DocumentRow } from './DocumentRow';

export function AssetDocumentsSection({ asset }: { asset: Asset }) {
  const { id: assetId, parkId, moduleKey } = asset;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useMembership();
  const today = useToday();
  const query = useDocumentList({ parkId, assetId }, {}, today);
  const uploadAction = {
    label: t('documents.upload'),
    onPress: () => navigation.navigate('DocumentUpload', { parkId, moduleKey, assetId }),
  };

  return (
    <>
      <SectionHeading title={t('documents.title')} action={isManager ? uploadAction : undefined} />
      {query.data?.items.length ? (
        <RowGroup>
          {query.data.items.map(document => (
            <DocumentRow key={document.id} document={document} today={today} />
          ))}
        </RowGroup>
      ) : (
        <SectionPlaceholder
          query={query}
          icon="file-outline"
          emptyMessage={t('documents.asset.empty')}
          errorMessage={t('documents.asset.failed')}
        />
      )}
    </>
  );
}
