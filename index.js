import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './native/createNativeServices';
import { createScopeStore } from './stores/scope/scopeStore';

// Babel inlines INSTEP_SERVER_URL when the bundle is built.
const services = createNativeServices(process.env.INSTEP_SERVER_URL);
// Android mounts the root again when it recreates the activity, while playback and sync continue.
const scope = createScopeStore(services);

function PhoneApp() {
  return (
    <App
      services={services}
      existingScope={scope}
      onReady={() => BootSplash.hide({ fade: true })}
    />
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
