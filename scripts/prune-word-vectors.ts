import { readFileSync, writeFileSync } from "node:fs";
import { tokenizeWords } from "@/src/classification/tokenize";
import { readTrainingVents } from "./training/labelled-vents";
import { quantizeMatrix } from "./training/quantize-matrix";

const OUTPUT_PATH = "src/classification/word-vectors.generated.json";

const glove: { words: string[]; vectors: Record<string, number[]> } = JSON.parse(
	readFileSync(process.argv[2] ?? "", "utf8"),
);
const ventWords = new Set(readTrainingVents().flatMap(({ text }) => tokenizeWords(text)));
const words = glove.words.filter(
	(word, rank) => ventWords.has(word) || (rank < 3000 && /^[a-z]+$/.test(word)),
);
const vectors = quantizeMatrix(words.map((word) => glove.vectors[word]?.slice(0, 100) ?? []));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ words: words.join("\n"), vectors })}\n`);
