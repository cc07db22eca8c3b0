import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts/services-context";
import type { Offer } from "@/src/services/billing/billing";
import type { PermissionStatus } from "@/src/services/permission";

export const IS_ONLINE_KEY = ["device", "is-online"];

export function useIsOnline(): boolean {
	const { connectivity } = useServices();
	return useQuery({ queryKey: IS_ONLINE_KEY, queryFn: () => connectivity.isOnline() }).data ?? true;
}

export function useMicrophonePermission(): UseQueryResult<PermissionStatus> {
	const { microphone } = useServices();
	return useQuery({
		queryKey: ["device", "microphone-permission"],
		queryFn: () => microphone.getPermission(),
	});
}

export function useOffer(): UseQueryResult<Offer> {
	const { billing } = useServices();
	return useQuery({ queryKey: ["device", "offer"], queryFn: () => billing.getOffer() });
}
