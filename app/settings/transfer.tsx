import type { ReactNode } from "react";
import { ExportCard } from "@/components/settings/export-card";
import { ImportCard } from "@/components/settings/import-card";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export default function TransferScreen(): ReactNode {
	return (
		<Screen header={<ScreenHeader title="Export and import" />}>
			<ExportCard />
			<ImportCard />
			<Note>
				Your history is encrypted with a key that never leaves this phone, so a phone backup can’t
				restore it. Export before you switch phones.
			</Note>
		</Screen>
	);
}
