import { anonymizeText } from "@/src/anonymization/anonymize-text";

function getAnonymizedText(text, label) {
	return anonymizeText({ text, label, region: "US" }).anonymizedText;
}

test.each([
	["Dana", "DANA"],
	[" Dana ", "dana"],
	["Jose", "José"],
	["José", "jose"],
	["José", "Jose\u0301"],
	["Søren", "Soren"],
	["Lukasz", "Łukasz"],
	["Işık", "ISIK"],
	["Νίκος", "ΝΙΚΟΣ"],
	["Даша", "даша"],
	["محمد", "مُحَمَّد"],
	["Dana", "Ｄａｎａ"],
	["Dana", "Da\u00ADna"],
	["O'Brien", "O’Brien"],
	["O'Brien", "obrien"],
	["Mary-Jane", "mary jane"],
	["Dana Smith", "Dana\nSmith"],
	["J.R.", "JR"],
])("the label %j matches the spelling %j", (label, spelling) => {
	expect(getAnonymizedText(`Ugh, ${spelling} again`, label)).toBe("Ugh, [PERSON] again");
});

test.each([
	["Al", "I always call the mall"],
	["Ana", "Mañana, Anaïs"],
	["राम", "रामायण"],
	["A", "as soon as"],
	["12", "in flat 123"],
])("the label %s does not match inside the words of %j", (label, text) => {
	expect(getAnonymizedText(text, label)).toBe(text);
});

test.each([
	["@dana_99", "@[PERSON]_99"],
	["dana99", "[PERSON]99"],
	["❤️Dana❤️", "❤️[PERSON]❤️"],
	["[Dana]", "[[PERSON]]"],
	["Dana™", "[PERSON]™"],
	["我和Dana吵架", "我和[PERSON]吵架"],
])("finds the word boundaries in %s", (text, expected) => {
	expect(getAnonymizedText(text, "Dana")).toBe(expected);
});

test.each(["'s", "’s", "ʼs", "s", "S"])("keeps the possessive ending %s outside", (ending) => {
	expect(getAnonymizedText(`Dana${ending} dog`, "Dana")).toBe(`[PERSON]${ending} dog`);
});

test("matches each name of a label alone", () => {
	expect(getAnonymizedText("Dana Smith, or Dana, or Ms Smith", "Dana Smith")).toBe(
		"[PERSON], or [PERSON_2], or Ms [PERSON_3]",
	);
});

test.each([
	["my friend Dana from work", "my friend saw Dana from my work"],
	["little sister-in-law Dana", "Dana knows little about law"],
	["Dana's mom", "my mom knows Dana"],
	["Dana K ❤️", "k, Dana, fine ❤️"],
])("of the label %j, only the name matches alone", (label, text) => {
	expect(getAnonymizedText(text, label)).toBe(text.replace("Dana", "[PERSON]"));
});

test.each(["Best", "Little", "Law"])("matches the surname %s alone", (surname) => {
	expect(getAnonymizedText(`Ms ${surname}`, `Dana ${surname}`)).toBe("Ms [PERSON]");
});

test.each([
	["An Nguyen", "An"],
	["Nguyen Van An", "An"],
	["An Nguyen from work", "An"],
	["Little John", "Little"],
	["My Linh (boss)", "My"],
	["Tô Minh", "To"],
	["Mai Her", "Her"],
])("the label %j matches the capitalized common word %j", (label, name) => {
	expect(getAnonymizedText(`I told ${name} no`, label)).toBe("I told [PERSON] no");
});

test.each([
	["An Nguyen", "I need an answer"],
	["little John", "Little things add up"],
	["My Boss", "My day is ruined"],
	["My Awful Boss", "My day is ruined"],
	["My Therapist", "My day is ruined"],
	["My In-Laws", "My day is ruined. In short, no"],
	["My Little Sister Dana", "My day is ruined. Little helps"],
	["Dana From The Office", "The Office is on. From now on, no"],
])("the label %j matches no common word in %j", (label, text) => {
	expect(getAnonymizedText(text, label)).toBe(text);
});

test("the role matches alone in a label without a name", () => {
	expect(getAnonymizedText("My boss took my day off. Some boss.", "my boss")).toBe(
		"[PERSON] took my day off. Some [PERSON_2].",
	);
});

test.each([
	["王伟", "我不想理王伟了", "我不想理[PERSON]了"],
	["田中 花子", "田中花子さんと花子ちゃん", "[PERSON]さんと[PERSON_2]ちゃん"],
	["สมชาย", "ฉันเบื่อสมชายมาก", "ฉันเบื่อ[PERSON]มาก"],
	["민수", "민수가 민숙을 불렀어", "[PERSON]가 민숙을 불렀어"],
])("the label %s matches as a substring", (label, text, expected) => {
	expect(getAnonymizedText(text, label)).toBe(expected);
});

test.each([
	["דנה", "ל"],
	["سارة", "و"],
])("the label %s matches after the attached prefix %s", (label, prefix) => {
	expect(getAnonymizedText(prefix + label, label)).toBe(`${prefix}[PERSON]`);
});

test.each(["C++ (dev)", ".*", "a|b", "[x", "\\", "$&", "(a+)+$", "🐍"])(
	"matches the label %s literally",
	(label) => {
		expect(getAnonymizedText(`Tell ${label} no`, label)).toBe("Tell [PERSON] no");
	},
);

test.each([null, "", "  ", "\u200B"])("the empty label %j matches nothing", (label) => {
	expect(getAnonymizedText("Tell  Dana no", label)).toBe("Tell  Dana no");
});
