import { Share } from "react-native";
import { waitForever } from "@/dev/fakes/fake-state";
import { shareText } from "@/src/services/share-text";

beforeEach(() => jest.useFakeTimers());

test("shareText resolves even if the share sheet never settles", async () => {
	jest.spyOn(Share, "share").mockImplementation(waitForever);
	const result = shareText("No.");
	jest.runAllTimers();
	await expect(result).resolves.toBeUndefined();
});

test("shareText rejects if the share sheet fails to open", async () => {
	jest.spyOn(Share, "share").mockRejectedValue(new Error("No activity"));
	await expect(shareText("No.")).rejects.toThrow("No activity");
});
