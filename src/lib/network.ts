import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

// NetInfo's reachability probe calls a Google host; the system's own "connected" is enough.
NetInfo.configure({ reachabilityShouldRun: () => false });
onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
);

const subscribe = (listener: (online: boolean) => void): (() => void) => onlineManager.subscribe(listener);

export const isOnline = (): boolean => onlineManager.isOnline();

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}

/** Calls back each time that the connection returns, until the returned function is called. */
export function onReconnect(listener: () => void): () => void {
  return subscribe((online) => online && listener());
}
