import { colorScheme } from 'nativewind';
import { createRoot } from 'react-dom/client';
import { deviceSettings } from './deviceSettings';
import { Preview } from './Preview';
import { trackFontScale } from './services/fontScale';
import { enforceAirplaneMode } from './services/network';

// NativeWind defaults to 'system' on a phone and to 'light' in a browser.
colorScheme.set('system');
enforceAirplaneMode();
trackFontScale();
// Returning from a phone's settings emits an AppState change, on which the app rereads permissions.
deviceSettings.subscribe(() => document.dispatchEvent(new Event('visibilitychange')));

const isFramed = window.frameElement !== null;
document.documentElement.toggleAttribute('data-framed', isFramed);

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no #root element.');
}
createRoot(rootElement).render(<Preview isFramed={isFramed} />);
