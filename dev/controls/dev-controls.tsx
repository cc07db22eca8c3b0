import { millisecondsInHour } from "date-fns/constants";
import type { ReactNode } from "react";
import { Platform, ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { COLORS } from "@/theme/colors";
import { SPACING } from "@/theme/layout";
import { ColorSchemeContext } from "@/theme/theme-context";
import { fakeStore, launchStore } from "../dev-stores";
import { FAKE_REWRITE_MODES } from "../fakes/fake-rewrite-service";
import {
	ENTITLEMENT_MODES,
	PURCHASE_MODES,
	STORE_MODES,
	TRANSCRIBER_MODES,
} from "../fakes/fake-state";
import { SAMPLE_DATA_NAMES } from "../sample-data/sample-data";
import { BrowserControls } from "./browser-controls";
import { ChoiceControl, ControlGroup } from "./control-group";
import { changeDeviceState, restartApp } from "./dev-commands";
import { FakeControl } from "./fake-control";

const CLOCK_STEP_HOURS = [-24, 1, 24, 192];

export function DevControls(): ReactNode {
	const { rewriteRequests, clockOffsetMs } = useStore(fakeStore);
	const launchOptions = useStore(launchStore);

	return (
		<ColorSchemeContext value="dark">
			<ScrollView style={styles.panel} contentContainerStyle={styles.content}>
				<Text variant="heading">Dev controls</Text>
				<ControlGroup title="Last outgoing request">
					<Text testID="last-request" variant="secondary">
						{rewriteRequests.length === 0
							? "None"
							: `#${rewriteRequests.length}: ${rewriteRequests.at(-1)}`}
					</Text>
				</ControlGroup>
				<FakeControl title="Rewrite server" stateKey="rewriteMode" options={FAKE_REWRITE_MODES} />
				<FakeControl title="Online" stateKey="isOnline" options={[true, false]} />
				<FakeControl title="Entitlement" stateKey="entitlementMode" options={ENTITLEMENT_MODES} />
				<FakeControl title="Store" stateKey="storeMode" options={STORE_MODES} />
				<FakeControl title="Purchase outcome" stateKey="purchaseMode" options={PURCHASE_MODES} />
				<ControlGroup title={`Clock offset: ${clockOffsetMs / millisecondsInHour} h`}>
					{CLOCK_STEP_HOURS.map((hours) => (
						<Chip
							key={hours}
							label={`${hours > 0 ? "+" : ""}${hours} h`}
							onPress={() =>
								changeDeviceState({ clockOffsetMs: clockOffsetMs + hours * millisecondsInHour })
							}
						/>
					))}
					<Chip label="Reset" onPress={() => changeDeviceState({ clockOffsetMs: 0 })} />
				</ControlGroup>
				<ControlGroup title="Add sample data">
					{SAMPLE_DATA_NAMES.map((name) => (
						<Chip key={name} label={name} onPress={() => restartApp({ pendingSampleData: name })} />
					))}
				</ControlGroup>
				<FakeControl title="Transcriber" stateKey="transcriberMode" options={TRANSCRIBER_MODES} />
				{Platform.OS === "web" && <BrowserControls />}
				<ChoiceControl
					title="Build names a server"
					options={[true, false]}
					value={launchOptions.hasDefaultServer}
					onChange={(hasDefaultServer) => restartApp({ hasDefaultServer })}
				/>
				<ChoiceControl
					title="Database"
					options={["working", "open_fails", "queries_fail"] as const}
					value={launchOptions.databaseMode}
					onChange={(databaseMode) => launchStore.setState({ databaseMode })}
				/>
				<ControlGroup title="Lifecycle">
					<Chip
						label="Leave and return"
						onPress={() => changeDeviceState({ appState: "background" })}
					/>
					<Chip label="Restart" onPress={restartApp} />
				</ControlGroup>
			</ScrollView>
		</ColorSchemeContext>
	);
}

const styles = StyleSheet.create({
	panel: { backgroundColor: COLORS.dark.overlay },
	content: { gap: SPACING.gap, padding: SPACING.screen },
});
