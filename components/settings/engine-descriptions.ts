import type { EngineStatus } from "@/src/actions/engines";
import type { EngineId } from "@/src/domain/engine";

export const ENGINE_TITLES: Record<EngineId, string> = {
	server: "A server",
	apple: "Apple’s model",
	"built-in": "This phone",
};

export const BUILT_IN_ENGINE_DESCRIPTION =
	"Recognizes the situation and assembles prepared English phrases. Instant and works offline.";

export const APPLE_ENGINE_DESCRIPTIONS: Record<EngineStatus["appleAvailability"], string> = {
	available:
		"Writes fresh replies without leaving this iPhone. If it declines, built-in phrases step in.",
	unavailable: "Unavailable. It needs Apple Intelligence, turned on and fully downloaded.",
	unsupported_os_version: "Unavailable. It needs iOS 26 or later.",
	unsupported_platform: "Unavailable. It runs only on recent iPhones.",
};

export function describeServerEngine(server: EngineStatus["server"]): string {
	if (server === null) return "Unavailable until you set up your own server below.";
	const terms = server.isCustom
		? "Its operator’s terms apply."
		: "It isn’t stored or used for training.";
	return `Sends your vent to ${server.host}, hiding emails, phone numbers and the name in “Who is this about”. ${terms}`;
}
