import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../core/ports/device';

// Left alone, the library polls a Google host to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
