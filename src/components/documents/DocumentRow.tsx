import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../api/generatedApi';
import { usePark } from '../../hooks/useMembership';
import { describeExpiry, getExpiryStatus } from '../../utils/expiry';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { CATEGORY_ICONS } from './categories';
import { ExpiryBadge } from './ExpiryBadge';
import { FileTile } from './FileTile';

interface DocumentRowProps {
  document: Document;
  today: string;
  /** Names the park in place of the category, for a list that covers several. */
  showsPark?: boolean;
  showsModule?: boolean;
}

export function DocumentRow({ document, today, showsPark, showsModule }: DocumentRowProps) {
  const { id, title, category, fileId, mimeType, expiresOn, assetName } = document;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const park = usePark(document.parkId);
  const needsRenewal = getExpiryStatus(expiresOn, today) !== 'valid';
  const expiryText = describeExpiry(expiresOn, today);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        showsPark ? park?.name : t(`documents.categories.${category}.name`),
        showsModule && t(`moduleNames.${document.moduleKey}`),
        assetName && !title.includes(assetName) && assetName,
        !showsModule && expiryText,
      )}
      leading={<FileTile fileId={fileId} mimeType={mimeType} pdfIcon={CATEGORY_ICONS[category]} />}
      badge={needsRenewal && <ExpiryBadge expiresOn={expiresOn} today={today} />}
      onPress={() => navigation.navigate('DocumentDetail', { documentId: id })}
    >
      {showsModule && (
        <AppText variant="caption" color="foreground-muted">
          {expiryText}
        </AppText>
      )}
    </ListRow>
  );
}
