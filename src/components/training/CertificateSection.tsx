import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TrainingRecord } from '../../api/generatedApi';
import { useMembership } from '../../hooks/useMembership';
import { describeFile } from '../../utils/files';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { InlineIcon } from '../common/InlineIcon';
import { ListRow } from '../common/ListRow';
import { SectionHeading } from '../common/SectionHeading';
import { FileTile } from '../documents/FileTile';

export function CertificateSection({ record }: { record: TrainingRecord }) {
  const { id, documentId, certificate } = record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useMembership();
  const openEditor = () => navigation.navigate('TrainingRecordEdit', { trainingRecordId: id });
  return (
    <>
      <SectionHeading title={t('training.certificate.title')} />
      <Card>
        {documentId && certificate ? (
          <ListRow
            title={t('training.certificate.view')}
            subtitle={describeFile(certificate)}
            leading={<FileTile {...certificate} pdfIcon="certificate-outline" />}
            onPress={() => navigation.navigate('DocumentDetail', { documentId })}
          />
        ) : (
          <ListRow
            title={t(isManager ? 'training.certificate.add' : 'training.certificate.none')}
            leading={
              isManager ? (
                <IconTile icon="upload" tone="primary" />
              ) : (
                <IconTile icon="file-hidden" />
              )
            }
            onPress={isManager ? openEditor : undefined}
          />
        )}
      </Card>
      {certificate && (
        <View className="flex-row gap-1.5 px-1">
          <InlineIcon name="lock-outline" size={16} />
          <AppText variant="caption" color="foreground-muted" className="flex-1">
            {t('training.certificate.privacy')}
          </AppText>
        </View>
      )}
    </>
  );
}
