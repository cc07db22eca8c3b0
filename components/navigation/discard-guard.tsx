import { useNavigation, useRoute } from "expo-router";
import {
	type NavigationAction,
	StackActions,
	usePreventRemove,
} from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";

/** Asks before the back button or gesture closes a form with unsaved changes. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
	const navigation = useNavigation();
	const route = useRoute();
	const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
	usePreventRemove(hasUnsavedChanges, ({ data }) => {
		// A tapped reminder can have opened a screen above this one, which would hide the dialog.
		if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name));
		setBlockedAction(data.action);
	});
	if (!blockedAction) return null;

	return (
		<ConfirmDialog
			title="Discard your changes?"
			description="They haven’t been saved."
			confirmLabel="Discard"
			isDestructive
			onConfirm={() => navigation.dispatch(blockedAction)}
			onClose={() => setBlockedAction(null)}
		/>
	);
}
