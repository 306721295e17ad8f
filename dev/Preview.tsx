import { useWindowDimensions } from 'react-native';
import { App } from '../src/App';
import { AlertBanners } from './components/AlertBanners';
import { DesktopLayout } from './components/DesktopLayout';
import { PanelDrawer } from './panel/PanelDrawer';
import { browserServices } from './services/browserServices';
import { useDarkClass } from './useDarkClass';

const MIN_DESKTOP_WIDTH = 880;

/** `/` shows the app with the dev panel; `/app` shows the app alone at any width. */
export function Preview({ isFramed }: { isFramed: boolean }) {
  const { width } = useWindowDimensions();
  const isAppOnly = location.pathname === '/app';
  useDarkClass();

  if (!isAppOnly && width >= MIN_DESKTOP_WIDTH) {
    return <DesktopLayout />;
  }
  return (
    <>
      <App services={browserServices} />
      <AlertBanners />
      {!isFramed && <PanelDrawer hasHandle={!isAppOnly} />}
    </>
  );
}
