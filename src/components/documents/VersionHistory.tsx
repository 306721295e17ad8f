import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Document } from '../../api/generatedApi';
import { formatDate } from '../../utils/time';
import { IconTile } from '../common/IconTile';
import { OptionRow } from '../common/OptionRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';

interface VersionHistoryProps {
  versions: Document[];
  selectedId: string;
  onSelect(documentId: string): void;
}

export function VersionHistory({ versions, selectedId, onSelect }: VersionHistoryProps) {
  const { t } = useTranslation();

  function toOption({ version, supersededBy, issuedOn, expiresOn }: Document) {
    return {
      label: t(supersededBy ? 'documents.detail.version' : 'documents.detail.currentVersion', {
        version,
      }),
      description: expiresOn
        ? t('documents.detail.period', { start: formatDate(issuedOn), end: formatDate(expiresOn) })
        : t('documents.detail.issuedOn', { date: formatDate(issuedOn) }),
      leading: supersededBy ? (
        <IconTile icon="history" />
      ) : (
        <IconTile icon="file-check-outline" tone="primary" />
      ),
    };
  }

  return (
    <View className="gap-3">
      <SectionHeading title={t('documents.detail.history')} />
      <View role="radiogroup" aria-label={t('documents.detail.history')}>
        <RowGroup>
          {versions.map(version => (
            <OptionRow
              key={version.id}
              role="radio"
              option={toOption(version)}
              isSelected={version.id === selectedId}
              onPress={() => onSelect(version.id)}
            />
          ))}
        </RowGroup>
      </View>
    </View>
  );
}
