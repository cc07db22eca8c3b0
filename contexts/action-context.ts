import { createContext } from "react";
import type { ActionContext } from "@/src/actions/action-context";
import { useRequiredContext } from "./use-required-context";

const reactContext = createContext<ActionContext | null>(null);

/** Mounted once the database is open. */
export const ActionContextProvider = reactContext.Provider;

export function useActionContext(): ActionContext {
	return useRequiredContext(reactContext);
}
