import { router } from "expo-router";

export type TabPath = "/" | "/seals" | "/history";

/** Closes any pushed screens and shows the tab at path. */
export function navigateToTab(path: TabPath): void {
	if (router.canDismiss()) router.dismissTo(path);
	else router.navigate(path);
}

/** A deep link can open a screen that has nothing below it. */
export function navigateBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace("/");
}

export function openPaywall(): void {
	router.navigate("/paywall");
}

export function openSeal(id: string): void {
	router.navigate({ pathname: "/seal/[id]", params: { id } });
}
