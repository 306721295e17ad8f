import './src/polyfills';
import './global.css';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';
import { listenForNotificationTaps } from './src/services/native/notificationTaps';

listenForNotificationTaps();

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
