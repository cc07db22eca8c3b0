const BELONGINGS = [
	"car seat|car keys|car|truck|van|bike|bicycle|scooter|motorbike|motorcycle|trailer|camper|boat",
	"(?:laptop |phone )?charger|laptop|macbook|ipad|tablet|kindle|camera|lens|tripod|drone|monitor",
	"headphones|earbuds|airpods|speakers?|projector|xbox|playstation|ps4|ps5|switch|controller|console",
	"drill|ladder|tools|toolbox|chainsaw|lawn ?mower|mower|pressure washer|leaf blower|generator",
	"dress|jacket|coat|hoodie|sweater|jumper|shirt|jeans|suit|shoes|boots|heels|scarf|clothes",
	"handbag|backpack|bag|suitcase|luggage|necklace|earrings|bracelet|jewell?e?ry|sunglasses",
	"textbooks?|books?|notes|records|board games?|guitar|keyboard|amp|sewing machine|vacuum",
	"tent|sleeping bag|camping gear|cooler|kayak|skis|snowboard|golf clubs|stroller|pram|crib",
	"blender|mixer|air fryer|slow cooker|tupperware|casserole dish|hair ?dryer|straighteners?|spare key|keys?",
].join("|");

/** Captures a thing that people lend, unless it modifies another noun, as in "car payment". */
export const BELONGING = `(?:(?:brand new|new|good|best|old|favou?rite|expensive|nice|black|white|red|blue|green|leather) )?(${BELONGINGS})(?! (?:payment|insurance|loan|repair|money|fund|bill|password)s?)`;
