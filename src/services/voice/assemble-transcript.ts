import type { ExpoSpeechRecognitionResultEvent } from "expo-speech-recognition";

type Utterance = { text: string; isFinal: boolean; endTimeMs: number };

/**
 * Android and iOS 18+ emit a final result for each utterance. Earlier iOS versions emit one final
 * result that can omit the speech before a pause, so a scored interim result is also kept unless a
 * later result covers the same audio.
 */
export function assembleTranscript(events: ExpoSpeechRecognitionResultEvent[]): string {
	let utterances: Utterance[] = [];
	for (const { isFinal, results } of events) {
		const [bestResult] = results;
		if (!bestResult || !(isFinal || bestResult.confidence > 0)) continue;

		const { transcript, segments } = bestResult;
		const startTimeMs = segments[0]?.startTimeMillis ?? 0;
		const endTimeMs = segments.at(-1)?.endTimeMillis ?? 0;
		utterances = utterances.filter((earlier) => earlier.isFinal || earlier.endTimeMs < startTimeMs);
		utterances.push({ text: transcript.trim(), isFinal, endTimeMs });
	}
	return utterances
		.map(({ text }) => text)
		.filter(Boolean)
		.join(" ");
}
