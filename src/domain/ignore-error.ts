/** Marks a rejection as deliberately unhandled. The call site says why that is safe. */
export function ignoreError(): void {}
