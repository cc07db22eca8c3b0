import type { AudioRecorder } from "expo-audio";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { formatDuration } from "@/src/domain/time-format";
import { MAX_RECORDING_SECONDS } from "@/src/services/voice/record-audio";
import { RADII } from "@/theme/layout";
import { createStyleHook } from "@/theme/theme-context";

const SAMPLE_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -50;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;
const INITIAL_BARS = Array.from({ length: 36 }, (_, id) => ({ id, height: MIN_BAR_HEIGHT }));

function getBarHeight(decibels: number): number {
	return Math.max(MIN_BAR_HEIGHT, MAX_BAR_HEIGHT * Math.min(1, 1 - decibels / SILENCE_DECIBELS));
}

/** The recent input levels and the elapsed time. */
export function LevelMeter({ recorder }: { recorder: AudioRecorder }): ReactNode {
	const styles = useStyles();
	const [bars, setBars] = useState(INITIAL_BARS);
	const [elapsedMs, setElapsedMs] = useState(0);

	useEffect(() => {
		const timer = setInterval(() => {
			const { metering = SILENCE_DECIBELS, durationMillis } = recorder.getStatus();
			setElapsedMs(durationMillis);
			setBars(([oldestBar, ...newerBars]) => [
				...newerBars,
				{ id: oldestBar?.id ?? 0, height: getBarHeight(metering) },
			]);
		}, SAMPLE_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [recorder]);

	return (
		<>
			<Row aria-hidden gap={3} style={styles.meter}>
				{bars.map(({ id, height }) => (
					<View key={id} style={[styles.bar, { height }]} />
				))}
			</Row>
			<Text variant="caption" weight="semibold" isNumeric maxFontSizeMultiplier={1.5}>
				{formatDuration(elapsedMs)} / {formatDuration(MAX_RECORDING_SECONDS * 1000)}
			</Text>
		</>
	);
}

const useStyles = createStyleHook((colors) => ({
	meter: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
	bar: { width: 3, borderRadius: RADII.pill, backgroundColor: colors.warm },
}));
