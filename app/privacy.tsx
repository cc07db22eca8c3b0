import Cloud from "lucide-react-native/icons/cloud";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import Mic from "lucide-react-native/icons/mic";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { STORE_NAME } from "@/components/paywall/store-text";
import { DocumentScreen, type DocumentSection } from "@/components/settings/document-screen";

const SECTIONS: DocumentSection[] = [
	{
		icon: EyeOff,
		title: "We collect nothing",
		body: `Leeway has no account, analytics, ads or crash reports. Payments are handled by ${STORE_NAME}, and we never see your card.`,
	},
	{
		icon: Lock,
		title: "Your history stays here",
		body: "Vents, replies and seals are encrypted with a key that never leaves this phone. A backup holds nothing readable, so only an export moves your history to a new phone. Reminders never show your words.",
	},
	{
		icon: Cloud,
		title: "If a server writes your replies",
		body: "Emails, phone numbers and the name in “Who is this about” are replaced before your vent is sent. Other names and details are not. No device or user ID goes with it, though any server sees your network address. A server that comes with Leeway doesn’t store your text or train on it. With your own server, its operator’s terms apply. When this phone writes your replies, nothing is sent.",
	},
	{
		icon: Mic,
		title: "Your voice stays here too",
		body: "Recordings are turned into text on this phone, then deleted.",
	},
	{
		icon: Trash,
		title: "Yours to take or erase",
		body: "You can export everything, delete any vent, or delete all data in Settings at any time. An export file isn’t encrypted, so keep it somewhere private.",
	},
];

export default function PrivacyScreen(): ReactNode {
	return <DocumentScreen title="Privacy Policy" sections={SECTIONS} />;
}
