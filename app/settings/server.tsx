import type { ReactNode } from "react";
import { ServerForm } from "@/components/settings/server-form";
import { useCustomServer } from "@/hooks/screen-queries";

export default function ServerScreen(): ReactNode {
	const savedConfig = useCustomServer();
	return savedConfig !== undefined && <ServerForm savedConfig={savedConfig} />;
}
