import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { DiscardGuard } from "@/components/navigation/discard-guard";
import { getFailureMessage } from "@/components/replies/failure-messages";
import { Banner } from "@/components/ui/banner";
import { Button, ButtonRow } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { TextField } from "@/components/ui/text-field";
import { useShowSnackbar } from "@/contexts/snackbar-context";
import { useAction } from "@/hooks/use-action";
import { saveCustomServer, testServerConnection } from "@/src/actions/custom-server";
import type { ServerConfig } from "@/src/rewrite/server/server-config";
import { parseServerForm, type ServerFormValues } from "./parse-server-form";
import { RemoveServerButton } from "./remove-server-button";

export function ServerForm({ savedConfig }: { savedConfig: ServerConfig | null }): ReactNode {
	const showSnackbar = useShowSnackbar();
	const [values, setValues] = useState<ServerFormValues>({
		address: savedConfig?.url ?? "",
		model: savedConfig?.model ?? "",
		apiKey: savedConfig?.apiKey ?? "",
	});
	const [savedValues, setSavedValues] = useState(values);
	const [wasSubmitted, setWasSubmitted] = useState(false);
	const connectionTest = useAction(testServerConnection, {
		rendersError: true,
	});
	const save = useAction(saveCustomServer, {
		onSuccess() {
			setSavedValues(values);
			connectionTest.reset();
			showSnackbar({ message: "Saved. Your server now writes your replies." });
		},
	});
	const { config, errors } = parseServerForm(values);
	const visibleErrors = wasSubmitted ? errors : {};

	function changeValues(changes: Partial<ServerFormValues>): void {
		if (!connectionTest.isPending) connectionTest.reset();
		setValues({ ...values, ...changes });
	}

	function submitForm(onValidConfig: (config: ServerConfig) => void): void {
		Keyboard.dismiss();
		setWasSubmitted(true);
		if (config) onValidConfig(config);
	}

	return (
		<Screen
			header={
				<ScreenHeader title="Your own server" iconButton={savedConfig && <RemoveServerButton />} />
			}
			footer={
				<>
					{connectionTest.isSuccess && (
						<Banner
							icon={CircleCheck}
							title="Connected"
							description="It wrote three replies to a sample vent."
						/>
					)}
					{connectionTest.error && <Banner {...getFailureMessage(connectionTest.error)} />}
					<ButtonRow>
						<Button
							label="Test connection"
							variant="secondary"
							isBusy={connectionTest.isPending}
							onPress={() => submitForm(connectionTest.run)}
						/>
						<Button label="Save" onPress={() => submitForm(save.run)} />
					</ButtonRow>
				</>
			}
		>
			<TextField
				label="Address"
				placeholder="https://example.com/v1"
				inputMode="url"
				value={values.address}
				errorMessage={visibleErrors.address}
				onChangeText={(address) => changeValues({ address })}
			/>
			<TextField
				label="Model"
				placeholder="As your server names it"
				value={values.model}
				errorMessage={visibleErrors.model}
				onChangeText={(model) => changeValues({ model })}
			/>
			<TextField
				label="Key"
				placeholder="Optional"
				secureTextEntry
				value={values.apiKey}
				errorMessage={visibleErrors.apiKey}
				onChangeText={(apiKey) => changeValues({ apiKey })}
			/>
			<Note>
				Any chat-completions server works, such as llama.cpp, Ollama or vLLM. Its operator’s terms
				apply to what you send. The key stays in this phone’s secure storage.
			</Note>
			<DiscardGuard hasUnsavedChanges={values !== savedValues} />
		</Screen>
	);
}
