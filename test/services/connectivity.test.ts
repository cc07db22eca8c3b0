import { deviceConnectivity } from "@/src/services/connectivity";
import { nativeModules } from "@/test/support/native-modules";

test.each([
	[{ isConnected: false }, false],
	[{ isConnected: true, isInternetReachable: false }, true],
	[{}, true],
])("for network state %j, isOnline is %s", async (state, expectedIsOnline) => {
	nativeModules.ExpoNetwork.getNetworkStateAsync.mockResolvedValueOnce(state);
	expect(await deviceConnectivity.isOnline()).toBe(expectedIsOnline);
});
