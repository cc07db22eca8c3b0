import type { Files } from "@/src/services/files";

/** Exports by download and imports by file input. A browser keeps no temporary files. */
export const browserFiles: Files = {
	async shareJsonFile(fileName, textChunks) {
		const link = document.createElement("a");
		link.href = URL.createObjectURL(new Blob(textChunks, { type: "application/json" }));
		link.download = fileName;
		link.click();
		URL.revokeObjectURL(link.href);
	},
	pickFile() {
		return new Promise((resolve) => {
			const input = document.createElement("input");
			input.type = "file";
			input.oncancel = () => resolve(null);
			input.onchange = () => {
				const file = input.files?.[0];
				resolve(
					file ? { byteCount: file.size, readText: () => file.text(), deleteCopy() {} } : null,
				);
			};
			input.click();
		});
	},
	deleteExports() {},
	deleteRecordings() {},
};
