import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ParkSetupResult } from '../../api/generatedApi';
import { useAppDispatch } from '../../store/hooks';
import { parkSelected } from '../../store/slices/preferencesSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { StatStrip } from '../common/StatStrip';
import { ParkLandscape } from '../illustrations/ParkLandscape';
import { ScheduleLinks } from '../templates/ScheduleLinks';

interface SetupCompleteProps {
  parkId: string;
  parkName: string;
  result: ParkSetupResult;
}

export function SetupComplete({ parkId, parkName, result }: SetupCompleteProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function openToday() {
    dispatch(parkSelected(parkId));
    navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
  }

  return (
    <Screen header={<ScreenHeader exit="close" title={t('library.setup.title')} />}>
      <ScrollContent>
        <Card>
          <View className="items-center gap-2 bg-brand px-6 pt-6">
            <Icon name="check-decagram" size={44} color="on-brand" />
            <AppText role="heading" variant="title" color="on-brand" className="text-center">
              {t('library.setup.done.heading', { parkName })}
            </AppText>
            <AppText color="on-brand-muted" className="text-center">
              {t('library.setup.done.message')}
            </AppText>
          </View>
          <View className="bg-brand">
            <ParkLandscape />
          </View>
          <StatStrip
            stats={[
              {
                label: t('library.setup.review.checks'),
                value: result.createdTemplateCount,
                tone: 'success',
              },
              {
                label: t('library.setup.review.assets'),
                value: result.createdAssetCount,
                tone: 'success',
              },
            ]}
          />
        </Card>
        <ScheduleLinks parkId={parkId} />
      </ScrollContent>
      <ScreenFooter>
        <Button label={t('library.setup.done.openToday')} onPress={openToday} />
      </ScreenFooter>
    </Screen>
  );
}
