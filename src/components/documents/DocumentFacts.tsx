import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Document } from '../../api/generatedApi';
import { useIsExtraCompact } from '../../hooks/useIsExtraCompact';
import { formatDate } from '../../utils/time';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';

export function DocumentFacts({ document }: { document: Document }) {
  const { category, assetName, issuedOn, expiresOn, createdAt, uploadedByName } = document;
  const { t } = useTranslation();
  const isExtraCompact = useIsExtraCompact();
  const facts = [
    { label: t('documents.form.issuedOn'), value: formatDate(issuedOn) },
    {
      label: t('documents.expiry.date'),
      value: expiresOn ? formatDate(expiresOn) : t('documents.expiry.none'),
    },
    { label: t('documents.detail.uploaded'), value: formatDate(createdAt) },
    { label: t('documents.detail.uploadedBy'), value: uploadedByName },
    { label: t('documents.form.category'), value: t(`documents.categories.${category}.name`) },
    ...(assetName ? [{ label: t('assets.asset'), value: assetName }] : []),
  ];
  return (
    <Card className="flex-row flex-wrap py-1">
      {facts.map(fact => (
        <View
          key={fact.label}
          className={clsx('-my-1', isExtraCompact ? 'w-full' : 'min-w-[50%] max-w-full')}
        >
          <DetailRow {...fact} />
        </View>
      ))}
    </Card>
  );
}
