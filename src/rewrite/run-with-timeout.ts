import { RewriteError } from "./rewrite-error";

/**
 * Runs task until timeoutMs passes or signal aborts. Either one aborts the signal given to task
 * and rejects at once, even if task ignores its signal.
 */
export function runWithTimeout<Result>(
	task: (signal: AbortSignal) => Promise<Result>,
	timeoutMs: number,
	signal?: AbortSignal,
): Promise<Result> {
	return new Promise((resolve, reject) => {
		const controller = new AbortController();
		const timer = setTimeout(() => {
			cancelTask(new RewriteError("timeout", `The engine did not respond within ${timeoutMs} ms`));
		}, timeoutMs);

		function releaseResources(): void {
			clearTimeout(timer);
			signal?.removeEventListener("abort", handleAbort);
		}

		function cancelTask(error: RewriteError): void {
			releaseResources();
			reject(error);
			controller.abort();
		}

		function handleAbort(): void {
			cancelTask(new RewriteError("aborted", "The caller aborted the rewrite"));
		}

		if (signal?.aborted) {
			handleAbort();
			return;
		}
		signal?.addEventListener("abort", handleAbort);
		task(controller.signal).finally(releaseResources).then(resolve, reject);
	});
}
