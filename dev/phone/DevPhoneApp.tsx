import { use, type ReactElement } from 'react';
import { NativeModules } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from '../../App';
import { createNativeServices } from '../../native/createNativeServices';
import { createMmkvStore } from '../../native/mmkvStore';
import { createDevServices } from '../createDevServices';
import { DEV_PORT } from '../devSettings';
import { addSensorMenuItem } from '../golf/addSensorMenuItem';

const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const serverUrl = `http://${metroUrl.hostname}:${DEV_PORT}`;
const servicesPromise = createDevServices(
  createNativeServices(serverUrl),
  serverUrl,
  createMmkvStore,
).then(addSensorMenuItem);

export function DevPhoneApp(): ReactElement {
  return (
    <App services={use(servicesPromise)} onReady={() => BootSplash.hide()} />
  );
}
