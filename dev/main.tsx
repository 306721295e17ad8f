import { colorScheme } from 'nativewind';
import { createRoot } from 'react-dom/client';
import { Phone } from './Phone';

// NativeWind defaults to 'system' on a phone and to 'light' in a browser.
colorScheme.set('system');

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no #root element.');
}
createRoot(rootElement).render(<Phone />);
