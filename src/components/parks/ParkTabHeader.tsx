import { useMembership } from '../../hooks/useMembership';
import { TabHeader } from '../common/TabHeader';
import { ParkSwitcher } from './ParkSwitcher';

/** Its overline names the organisation, or a member's only park, which has no switcher. */
export function ParkTabHeader({ title }: { title: string }) {
  const { organisation, parks } = useMembership();
  const [firstPark] = parks;
  const overline = firstPark && parks.length === 1 ? firstPark.name : organisation.name;
  return <TabHeader title={title} overline={overline} accessory={<ParkSwitcher />} />;
}
