import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { RestoreBanner } from "@/components/paywall/restore-banner";
import { ListGroup } from "@/components/ui/list-group";
import { ButtonListRow } from "@/components/ui/list-row";
import { SectionTitle } from "@/components/ui/section-title";
import { useAction } from "@/hooks/use-action";
import { restorePurchases } from "@/src/actions/subscription";

export function SupportSection(): ReactNode {
	const restore = useAction(restorePurchases, { rendersError: true });
	return (
		<>
			<SectionTitle>Support</SectionTitle>
			<ListGroup>
				<ButtonListRow
					icon={HeartHandshake}
					title="Talk to someone"
					onPress={() => router.navigate("/help")}
				/>
				<ButtonListRow
					icon={FileText}
					title="Terms of Use"
					onPress={() => router.navigate("/terms")}
				/>
				<ButtonListRow
					icon={RotateCcw}
					title={restore.isPending ? "Restoring…" : "Restore purchases"}
					indicatorIcon={null}
					onPress={restore.run}
				/>
			</ListGroup>
			<RestoreBanner restore={restore} />
		</>
	);
}
