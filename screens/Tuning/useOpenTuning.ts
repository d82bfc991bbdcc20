import { useNavigation } from '@react-navigation/native';
import type { Navigation } from '../../navigation/routes';
import type { BuildState } from '../../stores/buildStore';
import { useStores } from '../../stores/StoresContext';

/** Returns a function that opens Build's tuning, which counts the songs that fit `target`. */
export function useOpenTuning(): (target: BuildState['target']) => void {
  const navigation = useNavigation<Navigation>();
  const { build } = useStores();
  return target => {
    build.setState({ target });
    navigation.navigate('Tuning');
  };
}
