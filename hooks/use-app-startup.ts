import type { QueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useServices } from "@/contexts/services-context";
import {
	type ActionContext,
	closeActionContext,
	openActionContext,
} from "@/src/actions/action-context";
import type { Services } from "@/src/services/services";
import { preloadQueries } from "./preloaded-queries";
import { createQueryClient } from "./query-client";

type Startup =
	| { status: "loading" | "database_unreadable" }
	| { status: "failed"; error: unknown }
	| { status: "ready"; context: ActionContext; queryClient: QueryClient };

async function startApp(services: Services): Promise<Startup> {
	const context = await openActionContext(services).catch(() => null);
	if (!context) return { status: "database_unreadable" };
	try {
		const queryClient = createQueryClient();
		await preloadQueries(queryClient, context);
		return { status: "ready", context, queryClient };
	} catch (error) {
		await closeActionContext(context);
		return { status: "failed", error };
	}
}

/** Opens the database on mount and closes it on unmount. */
export function useAppStartup(): Startup {
	const services = useServices();
	const [startup, setStartup] = useState<Startup>({ status: "loading" });

	useEffect(() => {
		const startupPromise = startApp(services);
		startupPromise.then(setStartup);
		return () => {
			startupPromise.then((result) => {
				if (result.status === "ready") closeActionContext(result.context);
			});
		};
	}, [services]);

	return startup;
}
