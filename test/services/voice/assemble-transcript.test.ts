import { assembleTranscript } from "@/src/services/voice/assemble-transcript";

function createEvent(transcript, { isFinal = true, confidence = 0.9, rangeMs = [0, 1000] } = {}) {
	const [startTimeMillis, endTimeMillis] = rangeMs;
	const segments = [{ startTimeMillis, endTimeMillis }];
	return { isFinal, results: [{ transcript, confidence, segments }] };
}

describe("assembleTranscript", () => {
	it("separates final results with one space", () => {
		const events = [
			createEvent("One."),
			createEvent(" Two."),
			createEvent(""),
			createEvent("Three."),
		];
		expect(assembleTranscript(events)).toBe("One. Two. Three.");
	});

	it("uses only the first alternative", () => {
		const results = [...createEvent("Week.").results, ...createEvent("Weak.").results];
		expect(assembleTranscript([{ isFinal: true, results }])).toBe("Week.");
	});

	it("ignores the empty final result that ends an iOS 18 session", () => {
		expect(assembleTranscript([createEvent("One."), { isFinal: true, results: [] }])).toBe("One.");
	});

	it("keeps a final result that has no confidence score", () => {
		expect(assembleTranscript([createEvent("One.", { confidence: 0 })])).toBe("One.");
	});

	it("ignores an interim result that has no confidence score", () => {
		expect(assembleTranscript([createEvent("Won", { isFinal: false, confidence: 0 })])).toBe("");
	});

	it("keeps a scored interim result that the final result omits", () => {
		const events = [
			createEvent("One.", { isFinal: false }),
			createEvent("Two.", { rangeMs: [4000, 5000] }),
		];
		expect(assembleTranscript(events)).toBe("One. Two.");
	});

	it("drops a scored interim result that the final result repeats", () => {
		const events = [
			createEvent("One.", { isFinal: false }),
			createEvent("One. Two.", { rangeMs: [0, 5000] }),
		];
		expect(assembleTranscript(events)).toBe("One. Two.");
	});
});
