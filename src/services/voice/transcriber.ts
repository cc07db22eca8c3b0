export type TranscriberAvailability = "available" | "unsupported" | "language_missing";

export interface Transcriber {
	getAvailability(): Promise<TranscriberAvailability>;
	/** Starts the OS's flow for installing the on-device language pack. */
	installLanguage(): Promise<void>;
	/** Resolves with "" if the recording contains no speech. */
	transcribe(audioUri: string): Promise<string>;
}
