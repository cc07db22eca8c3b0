import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ComponentType, type ReactNode, use, useEffect, useEffectEvent } from "react";
import { Platform, StyleSheet } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { DateTimePickerProps } from "@/contexts/services-context";
import { useShowSnackbar } from "@/contexts/snackbar-context";
import { useCurrentTime } from "@/hooks/use-current-time";
import { formatDateTime } from "@/src/domain/time-format";
import { getErrorMessage } from "@/src/messages/error-messages";
import { SIZES } from "@/theme/layout";
import { ColorSchemeContext } from "@/theme/theme-context";

function IosDateTimePicker({ onChange, ...dateProps }: DateTimePickerProps): ReactNode {
	return (
		<DateTimePicker
			{...dateProps}
			mode="datetime"
			display="compact"
			themeVariant={use(ColorSchemeContext)}
			onValueChange={(_event, date) => onChange(date)}
		/>
	);
}

/** Android has no combined picker, and its time dialog ignores the bounds, which the caller checks. */
function AndroidDateTimePicker({ onChange, ...dateProps }: DateTimePickerProps): ReactNode {
	const showSnackbar = useShowSnackbar();
	const formattedValue = formatDateTime(dateProps.value, useCurrentTime());

	function showError(error: Error): void {
		showSnackbar({ message: getErrorMessage(error) });
	}

	function openTimeDialog(date: Date): void {
		DateTimePickerAndroid.open({
			mode: "time",
			value: date,
			onValueChange: (_event, dateTime) => onChange(dateTime),
			onError: showError,
		});
	}

	function openDateDialog(): void {
		DateTimePickerAndroid.open({
			...dateProps,
			mode: "date",
			onValueChange: (_event, date) => openTimeDialog(date),
			onError: showError,
		});
	}

	const openOnMount = useEffectEvent(openDateDialog);
	useEffect(() => openOnMount(), []);

	return (
		<Touchable
			role="button"
			aria-label={`Change the time, ${formattedValue}`}
			onPress={openDateDialog}
			style={styles.button}
		>
			<Text weight="semibold">{formattedValue}</Text>
		</Touchable>
	);
}

export const NativeDateTimePicker: ComponentType<DateTimePickerProps> =
	Platform.OS === "android" ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({
	button: { flex: 1, justifyContent: "center", minHeight: SIZES.touchTarget },
});
