import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { TextInput } from "@/components/ui/text-input";
import { MAX_QUERY_LENGTH } from "@/src/domain/search";
import { RADII, SPACING } from "@/theme/layout";
import { createStyleHook } from "@/theme/theme-context";

export function SearchField({
	query,
	onChange,
}: {
	query: string;
	onChange: (query: string) => void;
}): ReactNode {
	const styles = useStyles();
	return (
		<Row style={styles.field}>
			<Icon icon={Search} color="textSecondary" />
			<TextInput
				role="searchbox"
				aria-label="Search your history"
				placeholder="Search your history"
				autoCapitalize="none"
				autoCorrect={false}
				maxFontSizeMultiplier={1.4}
				maxLength={MAX_QUERY_LENGTH}
				returnKeyType="search"
				value={query}
				onChangeText={onChange}
				style={styles.input}
			/>
			{query !== "" && (
				<IconButton
					icon={X}
					label="Clear search"
					color="textSecondary"
					onPress={() => onChange("")}
				/>
			)}
		</Row>
	);
}

const useStyles = createStyleHook((colors) => ({
	field: {
		marginHorizontal: SPACING.screen,
		marginBottom: SPACING.gap,
		paddingLeft: 16,
		paddingRight: SPACING.tiny,
		borderRadius: RADII.pill,
		backgroundColor: colors.surface,
	},
	input: { flex: 1, minHeight: 46 },
}));
