import { Text } from 'react-native';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <Text className="font-bold text-title text-primary">Pitchwarden</Text>
    </ServicesContext>
  );
}
