const RELATIVE = "(step)?(dad|father|mom|mum|mother)|parents|brother|uncle";
const AUXILIARY = "is|has|had|have|been|keeps?|kept|started|would|will|(used|tried|going) to";
const ADVERB =
	"just|really|actually|honestly|literally|fucking|then|still|always|sometimes|only|even|all";

export const PARTNER = "husband|wife|partner|boyfriend|girlfriend|fiancee?|ex";
export const AGGRESSOR = `(he|she|you|they|${PARTNER}|${RELATIVE})( (${AUXILIARY}|${ADVERB}))*`;
export const VICTIM = "(me|us|(the|my|our) (kids|children|baby|mom|mother))";
/** The tokenizer can't expand these contractions when the apostrophe is missing. */
export const AGGRESSOR_WILL =
	"((he|she|you|they) (will|would|is going to)|hell|shell|hed|youd|youll)";
export const ADVERBS = `( (${ADVERB}))*`;
/** Up to six words between two parts of a pattern, with the spaces around them. */
export const GAP = "( \\S+){0,6} ";
