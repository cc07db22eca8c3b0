import { runInThisContext } from "node:vm";

// Jest gives each test file a copy of process.env, but Node reads TZ from the original.
const environment: NodeJS.ProcessEnv = runInThisContext("process.env");
const initialTimeZone = environment.TZ;

afterEach(() => {
	if (initialTimeZone === undefined) delete environment.TZ;
	else environment.TZ = initialTimeZone;
});

/** Changes the time zone of the process until the end of the test. */
export function setTimeZone(timeZone: string) {
	environment.TZ = timeZone;
}
