import "@expo/metro-runtime";
import "./browser/preview.css";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { AppRoot } from "@/components/root/app-root";
import { BrowserShell } from "./controls/browser-shell";
import { PhoneShell } from "./controls/phone-shell";
import { createDevServices } from "./create-dev-services";

const services = createDevServices();
const Shell = Platform.OS === "web" ? BrowserShell : PhoneShell;

function DevApp(): ReactNode {
	return (
		<Shell>
			<AppRoot services={services} />
		</Shell>
	);
}

registerRootComponent(DevApp);
