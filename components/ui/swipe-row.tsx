import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { SIZES, SPACING } from "@/theme/layout";
import { IconButton } from "./icon-button";
import { Touchable } from "./touchable";

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

type Props = {
	itemId: string;
	label: string;
	onPress: () => void;
	onDelete: () => void;
	children: ReactNode;
};

/** A list row that offers Delete by swipe, by long press and as a screen reader action. */
export function SwipeRow({ itemId, label, onPress, onDelete, children }: Props): ReactNode {
	const swipeableRef = useRef<SwipeableMethods>(null);
	const openItemIdRef = useRef<string | null>(null);

	// FlashList reuses this row for other items, which must not inherit the open state.
	useEffect(() => {
		if (openItemIdRef.current === null || openItemIdRef.current === itemId) return;
		openItemIdRef.current = null;
		swipeableRef.current?.reset();
	}, [itemId]);

	function handlePress(): void {
		if (openItemIdRef.current === null) onPress();
	}

	function handleDelete(): void {
		swipeableRef.current?.close();
		onDelete();
	}

	return (
		<Swipeable
			ref={swipeableRef}
			overshootRight={false}
			onSwipeableOpenStartDrag={() => {
				openItemIdRef.current = itemId;
			}}
			onSwipeableClose={() => {
				openItemIdRef.current = null;
			}}
			containerStyle={styles.container}
			renderRightActions={() => (
				<View aria-hidden style={styles.actions}>
					<IconButton
						icon={Trash}
						label="Delete"
						color="onPrimary"
						background="error"
						diameter={SIZES.button}
						onPress={handleDelete}
					/>
				</View>
			)}
		>
			<Touchable
				role="button"
				aria-label={label}
				accessibilityActions={ACCESSIBILITY_ACTIONS}
				onAccessibilityAction={onDelete}
				onLongPress={onDelete}
				onPress={handlePress}
			>
				{children}
			</Touchable>
		</Swipeable>
	);
}

const styles = StyleSheet.create({
	container: { overflow: "visible" },
	actions: { justifyContent: "center", paddingLeft: SPACING.gap },
});
