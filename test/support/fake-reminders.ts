import { createFakePermission } from "@/dev/fakes/fake-permission";
import { type FakeNotification, type FakeStore, subscribeToKey } from "@/dev/fakes/fake-state";
import type { Reminders } from "@/src/services/reminders";

/** Records notifications in store. Setting tappedSealId there taps one. */
export function createFakeReminders(store: FakeStore): Reminders {
	let scheduleCount = 0;
	return {
		...createFakePermission(store, "notificationPermission"),
		async schedule(at, body, sealId) {
			if (store.getState().isSchedulingFailing)
				throw new Error("schedule failed: isSchedulingFailing is true");
			scheduleCount += 1;
			const notification = {
				id: `${Date.now()}-${scheduleCount}`,
				sealId,
				at: at.toISOString(),
				body,
			};
			store.setState((state) => ({
				scheduledNotifications: [...state.scheduledNotifications, notification],
			}));
			return notification.id;
		},
		async cancel(notificationId) {
			const isKept = ({ id }: FakeNotification): boolean => id !== notificationId;
			store.setState((state) => ({
				scheduledNotifications: state.scheduledNotifications.filter(isKept),
				deliveredNotifications: state.deliveredNotifications.filter(isKept),
			}));
		},
		async cancelAll() {
			store.setState({ scheduledNotifications: [], deliveredNotifications: [] });
		},
		listScheduledIds: async () => store.getState().scheduledNotifications.map(({ id }) => id),
		listDeliveredIds: async () => store.getState().deliveredNotifications.map(({ id }) => id),
		subscribeToTaps(listener) {
			function consumeTap(sealId: string | null): void {
				if (sealId === null) return;
				store.setState({ tappedSealId: null });
				listener(sealId);
			}
			consumeTap(store.getState().tappedSealId);
			return subscribeToKey(store, "tappedSealId", consumeTap);
		},
		subscribeToDeliveries: (listener) => subscribeToKey(store, "deliveredNotifications", listener),
	};
}

/** Fires the scheduled notifications whose time has passed on the fake clock. */
export function deliverDueNotifications(store: FakeStore): void {
	const { clockOffsetMs, scheduledNotifications, deliveredNotifications } = store.getState();
	const isDue = ({ at }: FakeNotification): boolean => Date.parse(at) <= Date.now() + clockOffsetMs;
	store.setState({
		scheduledNotifications: scheduledNotifications.filter((notification) => !isDue(notification)),
		deliveredNotifications: [...deliveredNotifications, ...scheduledNotifications.filter(isDue)],
	});
}
