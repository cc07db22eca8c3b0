import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/layout";

type ListItem = { key: string; type: string };

type Props<Item> = Pick<FlashListProps<Item>, "ListHeaderComponent" | "onEndReached"> & {
	items: Item[];
	renderItem: (item: Item) => ReactNode;
};

/** A tab's recycled list. Items of the same type share views. */
export function ItemList<Item extends ListItem>({
	items,
	renderItem,
	...listProps
}: Props<Item>): ReactNode {
	return (
		<FlashList
			{...listProps}
			data={items}
			renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
			keyExtractor={(item) => item.key}
			getItemType={(item) => item.type}
			// The default would keep a new first item scrolled out of view.
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			onScrollBeginDrag={Keyboard.dismiss}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: SPACING.screen },
	item: { paddingBottom: SPACING.gap },
});
