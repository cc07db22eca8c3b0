import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { fakeStore } from "../dev-stores";
import { ControlGroup } from "./control-group";
import { FakeControl } from "./fake-control";

const PERMISSION_STATUSES = ["requestable", "granted", "blocked"] as const;

/** Controls for the stand-ins that only the browser uses. A phone has the real services. */
export function BrowserControls(): ReactNode {
	const { scheduledNotifications, deliveredNotifications, sharedText } = useStore(fakeStore);
	return (
		<>
			<FakeControl
				title="Microphone permission"
				stateKey="microphonePermission"
				options={PERMISSION_STATUSES}
			/>
			<FakeControl
				title="Notification permission"
				stateKey="notificationPermission"
				options={PERMISSION_STATUSES}
			/>
			<FakeControl
				title="Scheduling fails"
				stateKey="isSchedulingFailing"
				options={[true, false]}
			/>
			<ControlGroup
				title={`Notifications: ${scheduledNotifications.length} scheduled, ${deliveredNotifications.length} delivered`}
			>
				{deliveredNotifications.map(({ id, body, sealId }) => (
					<Chip
						key={id}
						label={body}
						onPress={() => fakeStore.setState({ tappedSealId: sealId })}
					/>
				))}
			</ControlGroup>
			<FakeControl
				title="Biometrics"
				stateKey="authenticationResult"
				options={["authenticated", "rejected", "passcode_missing"]}
			/>
			<ControlGroup title="Last shared text">
				<Text testID="shared-text" variant="secondary">
					{sharedText ?? "None"}
				</Text>
			</ControlGroup>
		</>
	);
}
