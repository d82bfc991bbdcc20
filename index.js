import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './native/createNativeServices';

// Babel inlines INSTEP_SERVER_URL when the bundle is built.
const services = createNativeServices(process.env.INSTEP_SERVER_URL);

function PhoneApp() {
  return (
    <App services={services} onReady={() => BootSplash.hide({ fade: true })} />
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
