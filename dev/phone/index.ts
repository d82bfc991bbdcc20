import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { DevPhoneApp } from './DevPhoneApp';

AppRegistry.registerComponent(appName, () => DevPhoneApp);
