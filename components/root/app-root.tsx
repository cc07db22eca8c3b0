import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { type AppServices, ServicesContext } from "@/contexts/services-context";
import { routeModules } from "./route-modules";

preventAutoHideAsync();

/** The component that both entry points render. */
export function AppRoot({ services }: { services: AppServices }): ReactNode {
	return (
		<ServicesContext value={services}>
			<ExpoRoot context={routeModules} />
		</ServicesContext>
	);
}
