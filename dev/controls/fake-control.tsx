import type { ReactNode } from "react";
import { useStore } from "zustand";
import { fakeStore } from "../dev-stores";
import type { FakeState } from "../fakes/fake-state";
import { ChoiceControl } from "./control-group";
import { changeDeviceState } from "./dev-commands";

type Props<Key extends keyof FakeState> = {
	title: string;
	stateKey: Key;
	options: readonly FakeState[Key][];
};

/** A choice bound to one field of the fakes' state. */
export function FakeControl<Key extends keyof FakeState>({
	title,
	stateKey,
	options,
}: Props<Key>): ReactNode {
	const value = useStore(fakeStore, (state) => state[stateKey]);
	return (
		<ChoiceControl
			title={title}
			options={options}
			value={value}
			onChange={(option) => changeDeviceState({ [stateKey]: option })}
		/>
	);
}
