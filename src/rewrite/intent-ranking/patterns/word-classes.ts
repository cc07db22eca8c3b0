// Alternatives for one position of a lexicon phrase. Each is a single word.

export const I = "i|we";
export const ME = "me|us";
export const MY = "my|our";
export const THEY = "he|she|they|you|who";
export const THEM = "him|her|them|you";
export const THEIR = "his|her|their|your";
export const THEMSELVES = "himself|herself|themselves|yourself";
export const NOT = "not|never";

export const DEMAND =
	"ask|want|expect|beg|need|make|force|pressure|push|insist|demand|guilt|bug|nag|pester|assume|invite";
export const REPEATEDLY = "always|constantly|keep|stop|quit|continually|repeatedly|frequently";
export const EXCESSIVE = "constant|endless|nonstop|incessant|excessive|many|daily";
export const CONTACT = "call|text|message|email|ring|phone|ping|contact|facetime|slack";

export const MONEY = "$|money|cash|loan|dollar|bucks|quid|grand|k|funds|pounds|euro|rupees";
export const EVENT =
	"party|wedding|dinner|lunch|brunch|drinks|birthday|reunion|shower|funeral|graduation|bbq|gathering|event|ceremony|concert|bar|pub|trip|vacation|christmas|thanksgiving|holiday|church|bachelorette";
export const GROUP =
	"group|chat|club|team|league|committee|board|choir|band|guild|server|pta|thread|church|sorority|fraternity|campaign|whatsapp|discord";
export const HOME = "house|home|place|apartment|flat|room|bedroom|condo|dorm|basement";
export const EMPLOYER =
	"boss|manager|supervisor|client|employer|coworker|colleague|work|job|office";
export const BELONGINGS =
	"stuff|things|food|clothes|makeup|belongings|groceries|snacks|leftovers|milk|shampoo|charger|towel|shoes|shirt|car|bike|computer|laptop|tools|lunch|beer|dishes|razor|toiletries";
