import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type ParkSetupResult } from '../../api/generatedApi';
import { FormLoader } from '../../components/form/FormLoader';
import { SetupComplete } from '../../components/library/SetupComplete';
import { SetupWizard } from '../../components/library/SetupWizard';
import { useApiQuery } from '../../hooks/useApiQuery';
import { usePark } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';

export function ParkSetupScreen({ route }: ScreenProps<'ParkSetup'>) {
  const { parkId } = route.params;
  const { t } = useTranslation();
  const parkName = usePark(parkId)?.name ?? '';
  const query = useApiQuery(api.endpoints.getParkSetup, { id: parkId });
  const [result, setResult] = useState<ParkSetupResult>();

  if (result) {
    return <SetupComplete parkId={parkId} parkName={parkName} result={result} />;
  }
  return (
    <FormLoader query={query} title={t('library.setup.title')} subtitle={parkName}>
      {({ facilities }) => (
        <SetupWizard
          parkId={parkId}
          parkName={parkName}
          facilities={facilities}
          onComplete={setResult}
        />
      )}
    </FormLoader>
  );
}
