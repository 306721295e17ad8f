import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DocumentDetail } from '../../api/generatedApi';
import { useDownloadedFile } from '../../hooks/useDownloadedFile';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useNow';
import { useShareFile } from '../../hooks/useShareFile';
import { useSheet } from '../../hooks/useSheet';
import { describeExpiry, getExpiryStatus } from '../../utils/expiry';
import { describeFile } from '../../utils/files';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { ScreenFooter } from '../common/ScreenFooter';
import { Sheet } from '../common/Sheet';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';
import { DocumentFacts } from './DocumentFacts';
import { ExpiryBadge } from './ExpiryBadge';
import { FileViewer } from './FileViewer';
import { VersionHistory } from './VersionHistory';

interface DocumentViewerProps {
  document: DocumentDetail;
  onSelectVersion(documentId: string): void;
}

/** A document's file, above its status and main actions. */
export function DocumentViewer({ document, onSelectVersion }: DocumentViewerProps) {
  const { id, title, fileId, mimeType, expiresOn, versions } = document;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useMembership();
  const today = useToday();
  const download = useDownloadedFile(fileId, { mimeType });
  const share = useShareFile(download.file, document);
  const detailsSheet = useSheet();
  const [currentVersion = document] = versions;
  const isCurrent = document.supersededBy === null;
  const canRenew = isManager && isCurrent && !document.holderMemberId;
  const isRenewalDue = canRenew && getExpiryStatus(expiresOn, today) !== 'valid';

  return (
    <>
      {!isCurrent && (
        <View className="w-full max-w-content self-center p-3">
          <Notice
            tone="warning"
            icon="history"
            message={t('documents.detail.replacedNote')}
            action={{
              label: t('documents.detail.openCurrent'),
              onPress: () => onSelectVersion(currentVersion.id),
            }}
          />
        </View>
      )}
      <FileViewer title={title} mimeType={mimeType} download={download} />
      <ScreenFooter>
        <View className="-mx-4 -mb-2 -mt-3">
          <ListRow
            title={describeExpiry(expiresOn, today)}
            subtitle={t('documents.detail.summary', { count: versions.length })}
            badge={
              isCurrent ? (
                <ExpiryBadge expiresOn={expiresOn} today={today} />
              ) : (
                <Badge label={t('documents.detail.replaced')} />
              )
            }
            trailing={<Icon name="chevron-up" />}
            onPress={detailsSheet.open}
          />
        </View>
        <View className="flex-row gap-2">
          <Button
            variant={isRenewalDue ? 'secondary' : 'primary'}
            icon="share-variant-outline"
            label={t('common.actions.share')}
            isBusy={share.isBusy}
            isDisabled={!download.file}
            onPress={share.run}
            className="flex-1"
          />
          {canRenew && (
            <Button
              variant={isRenewalDue ? 'primary' : 'secondary'}
              icon="autorenew"
              label={t('documents.detail.renew')}
              onPress={() =>
                navigation.navigate('DocumentEdit', { documentId: id, isRenewal: true })
              }
              className="flex-1"
            />
          )}
        </View>
      </ScreenFooter>
      <Sheet
        sheet={detailsSheet}
        title={title}
        leading={<ModuleIllustration moduleKey={document.moduleKey} size={44} />}
        subtitle={describeFile(document)}
      >
        <DocumentFacts document={document} />
        {versions.length > 1 && (
          <VersionHistory
            versions={versions}
            selectedId={id}
            onSelect={versionId => detailsSheet.closeThen(() => onSelectVersion(versionId))}
          />
        )}
        {download.file && (
          <Notice
            tone="success"
            icon="cellphone-check"
            message={t('documents.detail.savedOffline')}
          />
        )}
      </Sheet>
    </>
  );
}
