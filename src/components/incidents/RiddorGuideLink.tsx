import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSheet } from '../../hooks/useSheet';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { InlineIcon } from '../common/InlineIcon';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { TextLink } from '../common/TextLink';

const SECTIONS = [
  { key: 'guests', icon: 'account-group-outline' },
  { key: 'workers', icon: 'account-hard-hat-outline' },
  { key: 'occurrences', icon: 'alert-outline' },
  { key: 'deadlines', icon: 'calendar-clock' },
  { key: 'northernIreland', icon: 'map-marker-outline' },
] as const;

/** Opens a plain guide to what is reportable. */
export function RiddorGuideLink() {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <View className="items-start">
      <TextLink label={t('incidents.guide.title')} onPress={sheet.open} />
      <Sheet
        sheet={sheet}
        title={t('incidents.guide.title')}
        subtitle={t('incidents.guide.subtitle')}
        leading={<IconTile icon="scale-balance" tone="primary" />}
      >
        <AppText color="foreground-muted">{t('incidents.guide.introduction')}</AppText>
        {SECTIONS.map(({ key, icon }) => (
          <View key={key} className="flex-row gap-3">
            <InlineIcon name={icon} size={22} color="primary" />
            <View className="flex-1 gap-1">
              <AppText role="heading" variant="row">
                {t(`incidents.guide.${key}.title`)}
              </AppText>
              {t(`incidents.guide.${key}.points`, { returnObjects: true }).map(point => (
                <View key={point} className="flex-row gap-2">
                  <AppText aria-hidden color="foreground-muted">
                    •
                  </AppText>
                  <AppText className="flex-1">{point}</AppText>
                </View>
              ))}
            </View>
          </View>
        ))}
        <Notice message={t('incidents.riddor.disclaimer')} />
        <Button variant="secondary" label={t('common.actions.done')} onPress={sheet.close} />
      </Sheet>
    </View>
  );
}
