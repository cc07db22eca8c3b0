import type { Files } from "@/src/services/files";

export type MemoryFiles = Files & {
	/** What the share sheet has received since the last deleteExports. */
	sharedFiles: { fileName: string; fileText: string }[];
	/** The content of the file that the user picks. Null cancels the picker, and deleteCopy sets it. */
	pickedFileText: string | null;
	recordingUris: string[];
};

export function createMemoryFiles(): MemoryFiles {
	const files: MemoryFiles = {
		sharedFiles: [],
		pickedFileText: null,
		recordingUris: [],
		async shareJsonFile(fileName, textChunks) {
			files.sharedFiles.push({ fileName, fileText: textChunks.join("") });
		},
		async pickFile() {
			const fileText = files.pickedFileText;
			if (fileText === null) return null;
			return {
				byteCount: Buffer.byteLength(fileText),
				readText: async () => fileText,
				deleteCopy() {
					files.pickedFileText = null;
				},
			};
		},
		deleteExports() {
			files.sharedFiles = [];
		},
		deleteRecordings() {
			files.recordingUris = [];
		},
	};
	return files;
}
