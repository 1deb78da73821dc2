import { usePhoneNavigation } from '../navigation/routes';
import { usePhoneRuntime } from '../runtime/PhoneProvider';

/** Returns a function that runs `action`, or opens Pair instead if no watch is paired. */
export function usePairingGuard(): (action: () => void) => void {
  const navigation = usePhoneNavigation();
  const { companion } = usePhoneRuntime();
  return action => {
    if (companion.state.getValue().watchName === null) {
      navigation.navigate('Pair');
    } else {
      action();
    }
  };
}
