import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { themeSelected } from '../../store/slices/deviceSlice';
import { Card } from '../common/Card';
import { SectionHeading } from '../common/SectionHeading';
import { ChoiceGroup } from '../form/ChoiceGroup';

const THEMES = [
  { value: 'system', icon: 'theme-light-dark' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function ThemeSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const theme = useAppSelector(state => state.device.theme);
  return (
    <>
      <SectionHeading title={t('settings.sections.theme')} />
      <Card className="p-3">
        <ChoiceGroup
          isTiled
          label={t('settings.sections.theme')}
          choices={THEMES.map(choice => ({
            ...choice,
            label: t(`settings.themes.${choice.value}`),
          }))}
          value={theme}
          onChange={value => dispatch(themeSelected(value))}
        />
      </Card>
    </>
  );
}
