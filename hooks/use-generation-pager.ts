import { useState } from "react";
import { filterByGeneration, getLatestGeneration, type Reply } from "@/src/domain/vent";

export type GenerationPager = {
	generation: number;
	generationCount: number;
	/** The selected generation's replies, in tier order. */
	replies: Reply[];
	selectGeneration: (generation: number) => void;
};

/** Selects one generation of allReplies, and jumps to each new one as it arrives. */
export function useGenerationPager(allReplies: Reply[]): GenerationPager {
	const generationCount = getLatestGeneration(allReplies);
	const [selection, setSelection] = useState({ generation: generationCount, generationCount });
	const generation =
		selection.generationCount === generationCount ? selection.generation : generationCount;
	return {
		generation,
		generationCount,
		replies: filterByGeneration(allReplies, generation),
		selectGeneration: (selectedGeneration) =>
			setSelection({ generation: selectedGeneration, generationCount }),
	};
}
