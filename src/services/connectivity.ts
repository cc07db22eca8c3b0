import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

export interface Connectivity {
	isOnline(): Promise<boolean>;
	/** Returns the unsubscribe function. */
	subscribeToChanges(listener: (isOnline: boolean) => void): () => void;
}

/** Ignores isInternetReachable, because the user's server may be on the local network. */
function hasConnection(state: NetworkState): boolean {
	return state.isConnected !== false;
}

export const deviceConnectivity: Connectivity = {
	isOnline: async () => hasConnection(await getNetworkStateAsync()),
	subscribeToChanges(listener) {
		const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
		return () => subscription.remove();
	},
};
