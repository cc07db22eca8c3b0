import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { ErrorText } from "@/components/ui/error-text";
import { FlexItem } from "@/components/ui/flex-item";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { useAction } from "@/hooks/use-action";
import { useCurrentTime } from "@/hooks/use-current-time";
import type { ActionContext } from "@/src/actions/action-context";
import { findRecallError, type Recall, type RecallPresetHours } from "@/src/domain/recall";
import { formatDateTime, formatRelativeDay } from "@/src/domain/time-format";
import { ACTION_ERROR_MESSAGES, getErrorMessage } from "@/src/messages/error-messages";
import { playHaptic } from "@/src/services/haptics";
import { SPACING } from "@/theme/layout";
import { CustomRecallOption, PresetRecallOption } from "./recall-options";

type Props = {
	title: string;
	description: string;
	confirmVerb: string;
	presets: { hours: RecallPresetHours; title: string }[];
	initialHours: RecallPresetHours;
	getPresetTime: (hours: RecallPresetHours, now: Date) => Date;
	submitRecall: (context: ActionContext, recall: Recall) => Promise<void>;
	onSubmitted: () => void;
	onClose: () => void;
	children?: ReactNode;
};

/** The sheet behind Seal and Snooze: choose a preset or a custom time, then confirm. */
export function RecallSheet({
	confirmVerb,
	presets,
	initialHours,
	getPresetTime,
	submitRecall,
	onSubmitted,
	children,
	...sheetProps
}: Props): ReactNode {
	const now = useCurrentTime();
	const [recall, setRecall] = useState<Recall>(initialHours);
	const submit = useAction(submitRecall, {
		rendersError: true,
		onSuccess() {
			playHaptic("success");
			onSubmitted();
		},
	});

	const isPreset = typeof recall === "number";
	const recallAt = isPreset ? getPresetTime(recall, now) : recall;
	const recallError = isPreset ? null : findRecallError(recall, now);
	const errorMessage = recallError
		? ACTION_ERROR_MESSAGES[recallError]
		: submit.error && getErrorMessage(submit.error);
	const recallDay = formatRelativeDay(recallAt, now);

	function selectRecall(selectedRecall: Recall): void {
		submit.reset();
		setRecall(selectedRecall);
	}

	return (
		<Sheet
			{...sheetProps}
			footer={
				<View style={styles.footer}>
					{errorMessage && <ErrorText message={errorMessage} />}
					<Button
						label={`${confirmVerb} until ${recallDay === "today" ? "later today" : recallDay}`}
						isDisabled={recallError !== null}
						isBusy={submit.isPending}
						onPress={() => submit.run(recall)}
					/>
				</View>
			}
		>
			{children}
			<Row wraps style={styles.presets}>
				{presets.map(({ hours, title }) => (
					<FlexItem key={hours} minWidth={120}>
						<PresetRecallOption
							title={title}
							description={formatDateTime(getPresetTime(hours, now), now)}
							isSelected={recall === hours}
							onSelect={() => selectRecall(hours)}
						/>
					</FlexItem>
				))}
			</Row>
			<CustomRecallOption
				recallAt={recallAt}
				now={now}
				isSelected={!isPreset}
				onChange={selectRecall}
			/>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	presets: { alignItems: "stretch", rowGap: SPACING.small, marginBottom: -SPACING.tiny },
	footer: { gap: SPACING.small },
});
