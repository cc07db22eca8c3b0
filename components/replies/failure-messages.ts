import CloudOff from "lucide-react-native/icons/cloud-off";
import KeyRound from "lucide-react-native/icons/key-round";
import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { BannerContent } from "@/components/ui/banner";
import { getErrorMessage } from "@/src/messages/error-messages";
import { RewriteError, type RewriteErrorKind } from "@/src/rewrite/rewrite-error";

const FAILURE_MESSAGES: Record<RewriteErrorKind, BannerContent> = {
	aborted: {
		icon: CloudOff,
		title: "That was interrupted",
		description: "It stopped before the replies arrived.",
	},
	timeout: {
		icon: CloudOff,
		title: "That took too long",
		description: "No answer came in 20 seconds.",
	},
	unreachable: {
		icon: CloudOff,
		title: "Couldn’t reach the server",
		description: "Check your connection.",
	},
	unauthorized: {
		icon: KeyRound,
		title: "The server refused access",
		description: "Check the key in Settings.",
	},
	not_found: {
		icon: CloudOff,
		title: "Server or model not found",
		description: "Check the address and model in Settings.",
	},
	rate_limited: { icon: CloudOff, title: "The server is busy", description: "Give it a minute." },
	server_error: { icon: CloudOff, title: "The server had a problem", description: "It’s not you." },
	refused: {
		icon: MessageCircleOff,
		title: "The model declined this one",
		description: "That’s no judgment on you.",
	},
	malformed: {
		icon: MessageCircleOff,
		title: "That came back garbled",
		description: "The answer wasn’t usable.",
	},
};

export function getFailureMessage(error: unknown): BannerContent {
	if (error instanceof RewriteError) return FAILURE_MESSAGES[error.kind];
	return { icon: TriangleAlert, title: "Couldn’t glaze that", description: getErrorMessage(error) };
}
