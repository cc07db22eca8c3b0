import type { ReactNode } from "react";
import { type TextInputProps, View } from "react-native";
import { RADII, SIZES, SPACING } from "@/theme/layout";
import { createStyleHook } from "@/theme/theme-context";
import { ErrorText } from "./error-text";
import { Text } from "./text";
import { TextInput } from "./text-input";

type Props = TextInputProps & { label: string; errorMessage?: string };

export function TextField({ label, errorMessage, ...inputProps }: Props): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.field}>
			<Text
				variant="caption"
				weight="semibold"
				color="textSecondary"
				style={styles.label}
				aria-hidden
			>
				{label}
			</Text>
			<TextInput
				aria-label={label}
				autoCapitalize="none"
				autoCorrect={false}
				{...inputProps}
				style={[styles.input, errorMessage !== undefined && styles.invalid]}
			/>
			{errorMessage && <ErrorText message={errorMessage} />}
		</View>
	);
}

const useStyles = createStyleHook((colors) => ({
	field: { gap: 6 },
	label: { paddingHorizontal: 6 },
	input: {
		minHeight: SIZES.button,
		paddingHorizontal: SPACING.card,
		borderRadius: RADII.field,
		borderWidth: 1.5,
		borderColor: colors.surface,
		backgroundColor: colors.surface,
	},
	invalid: { borderColor: colors.error },
}));
