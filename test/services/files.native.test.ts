import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { deviceFiles } from "@/src/services/files";
import { nativeModules } from "@/test/support/native-modules";

const { shareAsync } = nativeModules.ExpoSharing;

function getSharedFile() {
	return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => deviceFiles.deleteExports());

test("the share sheet receives a file with the export's text", async () => {
	await deviceFiles.shareJsonFile("export.json", ['{"label":', '"Zoë"}']);
	expect(await getSharedFile().text()).toBe('{"label":"Zoë"}');
});

test("the export file outlasts the share sheet only on Android", async () => {
	await deviceFiles.shareJsonFile("export.json", ["{}"]);
	jest.advanceTimersByTime(1000);
	expect(getSharedFile().exists).toBe(Platform.OS === "android");
});

test("the export file is deleted even if sharing fails", async () => {
	shareAsync.mockRejectedValueOnce(new Error("Sharing failed"));
	await expect(deviceFiles.shareJsonFile("export.json", ["{}"])).rejects.toThrow("Sharing failed");
	jest.runAllTimers();
	expect(getSharedFile().exists).toBe(false);
});

test("deleteCopy deletes the iOS copy and keeps the Android original", async () => {
	const file = new File(Paths.cache, "picked.json");
	file.create();
	jest.spyOn(File, "pickFileAsync").mockResolvedValueOnce({ result: file, canceled: false });
	(await deviceFiles.pickFile()).deleteCopy();
	expect(file.exists).toBe(Platform.OS === "android");
});

test("deleteRecordings deletes expo-audio's directory", () => {
	const directory = new Directory(Paths.cache, Platform.OS === "ios" ? "ExpoAudio" : "Audio");
	directory.create();
	deviceFiles.deleteRecordings();
	expect(directory.exists).toBe(false);
});
