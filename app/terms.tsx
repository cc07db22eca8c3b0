import CreditCard from "lucide-react-native/icons/credit-card";
import FileText from "lucide-react-native/icons/file-text";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MessageCircle from "lucide-react-native/icons/message-circle";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { STORE_NAME } from "@/components/paywall/store-text";
import { DocumentScreen, type DocumentSection } from "@/components/settings/document-screen";

const SECTIONS: DocumentSection[] = [
	{
		icon: MessageCircle,
		title: "Replies are suggestions",
		body: "They are written automatically and can miss the mark. Read each one before you use it. Leeway never sends a message for you, and your words remain yours.",
	},
	{
		icon: HeartHandshake,
		title: "Not professional help",
		body: "Leeway isn’t therapy, legal advice or an emergency service. If you or someone else is in danger, call your local emergency number.",
	},
	{
		icon: CreditCard,
		title: "Leeway Pro",
		body: `Pro is a subscription, charged through ${STORE_NAME} at the price shown when you confirm. It renews automatically unless you cancel there at least 24 hours before the period ends. Refunds follow the store’s rules.`,
	},
	{
		icon: RotateCcw,
		title: "If you cancel",
		body: "Pro lasts until the end of the period you paid for. Nothing is deleted afterwards: older entries lock, and you can still export them. Deleting the app doesn’t cancel a subscription.",
	},
	{
		icon: FileText,
		title: "The app is provided as is",
		body: `You may use it for yourself under the standard terms of ${STORE_NAME}. We hold no copy of your data and can’t recover it. Nothing here limits your rights under consumer law.`,
	},
];

export default function TermsScreen(): ReactNode {
	return <DocumentScreen title="Terms of Use" sections={SECTIONS} />;
}
