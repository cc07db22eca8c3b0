import type { ReactNode, Ref } from "react";
import { TextInput as NativeTextInput, type TextInputProps } from "react-native";
import { createStyleHook, useColors } from "@/theme/theme-context";
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from "@/theme/typography";

type Props = TextInputProps & {
	"aria-label": string;
	variant?: TextVariant;
	ref?: Ref<NativeTextInput>;
};

/** An undecorated input in the app's type and colors. Its parent draws the field. */
export function TextInput({ variant = "body", style, ...inputProps }: Props): ReactNode {
	const colors = useColors();
	const styles = useStyles();
	const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
	return (
		<NativeTextInput
			autoComplete="off"
			cursorColor={colors.text}
			maxFontSizeMultiplier={getMaxFontScale(variant)}
			placeholderTextColor={colors.textSecondary}
			{...inputProps}
			// iOS misplaces the text of a single-line input that has a lineHeight.
			style={[
				styles.input,
				fontStyle,
				inputProps.multiline && { lineHeight, textAlignVertical: "top" },
				style,
			]}
		/>
	);
}

const useStyles = createStyleHook((colors) => ({
	input: {
		color: colors.text,
		minWidth: 0,
		padding: 0,
		paddingTop: 0,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
}));
