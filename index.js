import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './native/createNativeServices';
import { createAppStores } from './stores/AppStores';

// Babel inlines INSTEP_SERVER_URL when the bundle is built.
const services = createNativeServices(process.env.INSTEP_SERVER_URL);
// Android mounts the root again when it recreates the activity, while playback and sync continue.
const stores = createAppStores(services);

function PhoneApp() {
  return (
    <App
      services={services}
      existingStores={stores}
      onReady={() => BootSplash.hide({ fade: true })}
    />
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
