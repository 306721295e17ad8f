import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import { useSelectedPark } from '../../hooks/useSelectedPark';
import type { SheetController } from '../../hooks/useSheet';
import { useAppDispatch } from '../../store/hooks';
import { parkSelected, parkUsed } from '../../store/slices/preferencesSlice';
import { SelectSheet } from '../common/SelectSheet';
import { toParkOption } from './parkOptions';

/** Sets the park that every tab shows. */
export function ParkSwitcherSheet({ sheet }: { sheet: SheetController }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { parks } = useMembership();
  const selectedPark = useSelectedPark();

  function selectPark(parkId: string | null) {
    dispatch(parkSelected(parkId));
    if (parkId) {
      dispatch(parkUsed(parkId));
    }
  }

  return (
    <SelectSheet
      sheet={sheet}
      title={t('common.switchPark')}
      options={[{ value: null, label: t('common.allParks') }, ...parks.map(toParkOption)]}
      value={selectedPark?.id ?? null}
      onSelect={selectPark}
    />
  );
}
