import NetInfo from '@react-native-community/netinfo';
import { SERVER_ADDRESS } from '@config/server-address';

// Left alone, NetInfo polls Google. The app asks its own server, and only when in doubt.
NetInfo.configure({ reachabilityUrl: `${SERVER_ADDRESS}/health`, reachabilityShouldRun: () => false });

/** Calls `listener(connected)` now and on each change of network. Gives a function that stops it. */
export const watchNetwork = listener =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
