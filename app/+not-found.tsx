import type { ReactNode } from "react";
import { TabRedirect } from "@/components/navigation/tab-redirect";

export default function NotFoundScreen(): ReactNode {
	return <TabRedirect path="/" />;
}
