import type { DatabaseFile } from "@/src/database/database-file";
import type { AppleEngine } from "@/src/rewrite/apple/create-apple-engine";
import type { RewriteService } from "@/src/rewrite/rewrite-service";
import type { AppLifecycle } from "./app-lifecycle";
import type { Authenticator } from "./authenticator";
import type { Billing } from "./billing/billing";
import type { Connectivity } from "./connectivity";
import type { Display } from "./display";
import type { Files } from "./files";
import type { Flags } from "./flags";
import type { PermissionService } from "./permission";
import type { Reminders } from "./reminders";
import type { SecureStorage } from "./secure-storage";
import type { Transcriber } from "./voice/transcriber";

type RewriteServer = { url: string; service: RewriteService };

/** Everything that the app needs from outside JavaScript. An entry point supplies it. */
export type Services = {
	appleEngine: AppleEngine;
	appLifecycle: AppLifecycle;
	authenticator: Authenticator;
	billing: Billing;
	connectivity: Connectivity;
	databaseFile: DatabaseFile;
	/** The server that the build names, if any. */
	defaultServer: RewriteServer | null;
	display: Display;
	files: Files;
	flags: Flags;
	microphone: PermissionService;
	reminders: Reminders;
	secureStorage: SecureStorage;
	transcriber: Transcriber;
	generateId(): string;
	getCurrentTime(): Date;
	/** Returns the ISO 3166-1 code of the device's region. */
	getRegion(): string | null;
	openSystemSettings(): Promise<void>;
	/** Opens the share sheet. The result says nothing about whether text was sent. */
	shareText(text: string): Promise<void>;
};
