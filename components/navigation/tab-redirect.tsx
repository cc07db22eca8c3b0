import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { navigateToTab, type TabPath } from "@/src/navigation/navigate";

/** Unlike expo-router's Redirect, returns to the mounted tabs instead of stacking a second copy. */
export function TabRedirect({ path }: { path: TabPath }): null {
	useFocusEffect(useCallback(() => navigateToTab(path), [path]));
	return null;
}
