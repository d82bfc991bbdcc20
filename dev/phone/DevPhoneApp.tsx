import { useEffect, useState, type ReactElement } from 'react';
import { Alert, NativeModules } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from '../../App';
import { createNativeServices } from '../../native/createNativeServices';
import { createMmkvStore } from '../../native/mmkvStore';
import type { AppServices } from '../../services/AppServices';
import { createDevServices } from '../createDevServices';
import { DEV_PORT } from '../devSettings';
import { addSensorMenuItem } from './addSensorMenuItem';
import { replaceLoopbackHost } from './replaceLoopbackHost';

// `npm run dev` runs Metro and the server on one computer.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const serverUrl = `http://${hostname}:${DEV_PORT}`;
const nativeServices = replaceLoopbackHost(
  addSensorMenuItem(createNativeServices(serverUrl)),
  hostname,
);

export function DevPhoneApp(): ReactElement | null {
  const [services, setServices] = useState<AppServices | null>(null);
  useEffect(() => loadServices(setServices), []);
  return (
    services && <App services={services} onReady={() => BootSplash.hide()} />
  );
}

function loadServices(onLoad: (services: AppServices) => void): void {
  createDevServices(nativeServices, serverUrl, createMmkvStore).then(
    onLoad,
    async (error: Error) => {
      await BootSplash.hide();
      Alert.alert(
        `Cannot reach ${serverUrl}`,
        `${error.message}. An iPhone needs DEV_HOST=${hostname} npm run dev. A reconnected Android phone needs npm run postandroid.`,
        [{ text: 'Retry', onPress: () => loadServices(onLoad) }],
      );
    },
  );
}
