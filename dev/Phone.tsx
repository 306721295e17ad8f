import { App } from '../src/App';
import { browserServices } from './services/browserServices';
import { useDarkClass } from './useDarkClass';

export function Phone() {
  useDarkClass();
  return <App services={browserServices} />;
}
