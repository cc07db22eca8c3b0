import { createContext } from "react";
import type { ActionContext } from "@/src/actions/action-context";
import { useRequiredContext } from "./use-required-context";

/** Provided once the database is open. */
export const DatabaseContext = createContext<ActionContext | null>(null);

export function useActionContext(): ActionContext {
	return useRequiredContext(DatabaseContext);
}
