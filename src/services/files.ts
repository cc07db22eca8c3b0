import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

const EXPORT_DIRECTORY_NAME = "exports";
/** The cache directories that expo-audio records into on iOS and Android. */
const RECORDING_DIRECTORY_NAMES = ["ExpoAudio", "Audio"];
/** An Android app can still be reading a shared file after shareAsync resolves. */
const EXPORT_RETENTION_MS = Platform.OS === "android" ? 5 * 60_000 : 0;

export type PickedFile = {
	byteCount: number;
	readText(): Promise<string>;
	/** Deletes the picker's temporary copy, never the user's file. */
	deleteCopy(): void;
};

export interface Files {
	/** Writes a temporary file, opens the share sheet for it, and deletes it afterwards. */
	shareJsonFile(fileName: string, textChunks: string[]): Promise<void>;
	/** Resolves with null if the user cancels. */
	pickFile(): Promise<PickedFile | null>;
	deleteExports(): void;
	deleteRecordings(): void;
}

function deleteIfExists(entry: Directory | File): void {
	if (entry.exists) entry.delete();
}

export const deviceFiles: Files = {
	async shareJsonFile(fileName, textChunks) {
		// One directory per export, so that a delayed deletion cannot hit a later export.
		const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, String(Date.now()));
		try {
			directory.create({ intermediates: true });
			const file = new File(directory, fileName);
			file.create();
			for (const chunk of textChunks) file.write(chunk, { append: true });
			await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
		} finally {
			setTimeout(() => deleteIfExists(directory), EXPORT_RETENTION_MS);
		}
	},
	async pickFile() {
		// No MIME filter: mail and storage apps often report a JSON file as a generic type.
		const { result: file } = await File.pickFileAsync({ mimeTypes: "*/*" });
		if (file === null) return null;
		return {
			byteCount: file.size,
			readText: () => file.text(),
			deleteCopy() {
				// iOS returns a copy in the app's temporary directory. Android returns the original.
				if (Platform.OS === "ios") deleteIfExists(file);
			},
		};
	},
	deleteExports() {
		deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
	},
	deleteRecordings() {
		for (const name of RECORDING_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
	},
};
