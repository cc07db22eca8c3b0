import { lightFormat } from "date-fns/lightFormat";
import { type ReactNode, use } from "react";
import type { DateTimePickerProps } from "@/contexts/services-context";
import { SIZES } from "@/theme/layout";
import { ColorSchemeContext, useColors } from "@/theme/theme-context";
import { FONT_FAMILIES } from "@/theme/typography";

function formatInputValue(date: Date): string {
	return lightFormat(date, "yyyy-MM-dd'T'HH:mm");
}

export function BrowserDateTimePicker({
	value,
	minimumDate,
	maximumDate,
	onChange,
}: DateTimePickerProps): ReactNode {
	const colors = useColors();
	return (
		<input
			type="datetime-local"
			aria-label="Reminder time"
			defaultValue={formatInputValue(value)}
			min={formatInputValue(minimumDate)}
			max={formatInputValue(maximumDate)}
			onChange={({ target }) => target.value && onChange(new Date(target.value))}
			style={{
				flex: 1,
				minWidth: 0,
				height: SIZES.touchTarget,
				border: 0,
				outline: 0,
				background: "none",
				color: colors.text,
				colorScheme: use(ColorSchemeContext),
				font: `16px ${FONT_FAMILIES.semibold}`,
			}}
		/>
	);
}
