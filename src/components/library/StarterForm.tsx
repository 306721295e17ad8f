import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import {
  type Asset,
  type StarterTemplate,
  useCreateCheckTemplateMutation,
} from '../../api/generatedApi';
import { usePark } from '../../hooks/useMembership';
import { useModuleTemplates } from '../../hooks/useModuleTemplates';
import { useGetNow } from '../../hooks/useNow';
import { useZodForm } from '../../hooks/useZodForm';
import { listAssetIdsOfType } from '../../utils/assets';
import { getParkDate } from '../../utils/time';
import { showSuccessToast } from '../../utils/toast';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { DateTimeField } from '../form/DateTimeField';
import { FormScreen } from '../form/FormScreen';
import { AssetsField } from '../templates/AssetsField';
import { ItemRow } from '../templates/ItemRow';
import { ScheduleSummary } from '../templates/ScheduleSummary';
import { StarterOverview } from './StarterOverview';

const starterFormSchema = z.object({ assetIds: z.array(z.string()), startsOn: z.string() });

interface StarterFormProps {
  parkId: string;
  starter: StarterTemplate;
  assets: Asset[];
}

/** Previews `starter`, and adds a copy of it for the chosen assets. */
export function StarterForm({ parkId, starter, assets }: StarterFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getNow = useGetNow();
  const parkName = usePark(parkId)?.name ?? '';
  const templates = useModuleTemplates(parkId, starter.moduleKey).data?.items;
  const [createTemplate] = useCreateCheckTemplateMutation();
  const { moduleKey, assetType } = starter;
  const matchingAssetIds = assetType === null ? [] : listAssetIdsOfType(assets, assetType);

  const form = useZodForm({
    schema: starterFormSchema,
    defaultValues: { assetIds: matchingAssetIds, startsOn: getParkDate(getNow()) },
    async onSubmit(values) {
      await createTemplate({
        body: { ...starter, ...values, parkId, starterKey: starter.key },
      }).unwrap();
      showSuccessToast(t('templates.editor.savedAtPark', { parkName }));
      navigation.goBack();
    },
  });
  const { assetIds, startsOn } = form.watch();

  return (
    <FormScreen
      form={form}
      exit="back"
      background="background"
      title={starter.title}
      subtitle={parkName}
      submitLabel={t('library.preview.submit')}
    >
      {templates?.some(template => template.starterKey === starter.key) && (
        <Notice tone="success" message={t('library.preview.alreadyAdded')} />
      )}
      <StarterOverview starter={starter} />
      <View className="gap-3">
        <SectionHeading title={t('templates.items.heading')} />
        <RowGroup>
          {starter.items.map(item => (
            <ItemRow key={item.id} item={item}>
              {item.guidance ? (
                <AppText variant="caption" className="mt-1">
                  {item.guidance}
                </AppText>
              ) : null}
            </ItemRow>
          ))}
        </RowGroup>
        <SectionHeading title={t('templates.editor.schedule')} />
        <Card className="gap-4 p-4">
          {assetType !== null && matchingAssetIds.length === 0 && (
            <Notice
              tone="neutral"
              message={t('library.preview.missingAssets', { assetType })}
              action={{
                label: t('library.preview.addAsset'),
                onPress: () => navigation.navigate('AssetEdit', { parkId, moduleKey }),
              }}
            />
          )}
          {assets.length > 0 && (
            <AssetsField control={form.control} name="assetIds" assets={assets} />
          )}
          {starter.recurrence !== 'on_demand' && (
            <DateTimeField
              control={form.control}
              name="startsOn"
              mode="date"
              label={t('templates.editor.startsOn')}
            />
          )}
          <ScheduleSummary
            schedule={{ ...starter, startsOn }}
            assetIds={assetIds}
            assets={assets}
          />
        </Card>
      </View>
    </FormScreen>
  );
}
