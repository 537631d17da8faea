import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Reports connectivity and foreground changes to React Query, until the result is called. */
export function subscribeToDeviceState(): () => void {
  // By default NetInfo polls a third party's server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status !== 'background');
    // iOS reports no change that happened in the background, and a stale "offline" blocks every request.
    if (status === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
