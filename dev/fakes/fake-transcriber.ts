import type { Transcriber } from "@/src/services/voice/transcriber";
import { type FakeStore, waitForever } from "./fake-state";

export const CANNED_TRANSCRIPT =
	"They keep calling me at all hours and I just need one quiet evening.";

export function createFakeTranscriber(store: FakeStore): Transcriber {
	return {
		async getAvailability() {
			const { transcriberMode } = store.getState();
			return transcriberMode === "unsupported" || transcriberMode === "language_missing"
				? transcriberMode
				: "available";
		},
		async installLanguage() {
			if (!store.getState().isOnline) await waitForever();
			store.setState({ transcriberMode: "canned" });
		},
		async transcribe() {
			const { transcriberMode } = store.getState();
			if (transcriberMode === "hang") return waitForever();
			if (transcriberMode === "fail")
				throw new Error('Transcription failed: transcriberMode is "fail"');
			return transcriberMode === "silent" ? "" : CANNED_TRANSCRIPT;
		},
	};
}
