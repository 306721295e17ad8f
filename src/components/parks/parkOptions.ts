import type { Park } from '../../api/generatedApi';
import type { Option } from '../common/OptionRow';

export function toParkOption(park: Park): Option<string> {
  return { value: park.id, label: park.name, description: park.postcode };
}
