import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { createWatchMotionSource } from '../../services/createWatchMotionSource';
import type { SwingServices } from '../../services/SwingServices';
import { CameraView } from './CameraView';
import { phoneMotionSource } from './phoneMotionSource';
import { watchLink } from './watchLink';

/** Each import is used only inside a function, so Metro's inline requires keep it out of start-up. */
export const swingServices: SwingServices = {
  phoneMotionSource: {
    subscribe: listener => phoneMotionSource.subscribe(listener),
  },
  watchMotionSource: createWatchMotionSource({
    subscribe: listener => watchLink.subscribe(listener),
    sendMessage: message => watchLink.sendMessage(message),
  }),
  CameraView: props => <CameraView {...props} />,
  keepScreenAwake() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};
