import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { AppText } from '../../components/common/AppText';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeading } from '../../components/common/SectionHeading';
import { AlertSettings } from '../../components/notifications/AlertSettings';
import { AccountSection } from '../../components/settings/AccountSection';
import { DetailsSection } from '../../components/settings/DetailsSection';
import { SummaryEmailSwitch } from '../../components/settings/SummaryEmailSwitch';
import { ThemeSection } from '../../components/settings/ThemeSection';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useOptionalMembership } from '../../hooks/useMembership';
import { useServices } from '../../services/ServicesContext';

/** Also reachable with no organisation, so it cannot call `useMembership`. */
export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion, buildNumber } = useServices().deviceInfo;
  const membership = useOptionalMembership();
  const query = useApiQuery(api.endpoints.getMe, undefined);

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <QueryView query={query}>
        {me => (
          <ScrollContent onRefresh={query.refetch}>
            <DetailsSection me={me} />
            <ThemeSection />
            {membership && (
              <>
                <SectionHeading title={t('settings.sections.notifications')} />
                <AlertSettings />
                {membership.isManager && <SummaryEmailSwitch />}
              </>
            )}
            <AccountSection />
            <AppText
              selectable
              variant="caption"
              color="foreground-muted"
              className="pt-2 text-center"
            >
              {t('settings.version', { appVersion, buildNumber })}
            </AppText>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
