/** Rejects if promise has not settled after timeoutMs. The underlying work is not cancelled. */
export function applyTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(
			() => reject(new Error(`The call timed out after ${timeoutMs} ms`)),
			timeoutMs,
		);
		promise.finally(() => clearTimeout(timer)).then(resolve, reject);
	});
}
