import { anonymizeText } from "@/src/anonymization/anonymize-text";

function getAnonymizedText(text) {
	return anonymizeText({ text, label: null, region: "US" }).anonymizedText;
}

test.each([
	"dana@example.com",
	"Dana.Smith+work@Mail.Example.CO.UK",
	"o'brien@my-company.ie",
	"_dana_99@example.photography",
	"dana..smith@example.com",
	'"dana smith"@example.com',
	"5551234567@txt.example.net",
	"josé.muñoz@correo.españa.es",
	"даша@пример.рф",
	"用户@例子.广告",
	"ｄａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ",
	"da\u200Bna@example.com",
	"dana@[192.0.2.1]",
	"ნინო@example.ge",
	"dana@example",
	"dana@example .com",
	"dana @gmail",
	"dana@gmail,com",
	"dana @ example.com",
	"dana(at)example(dot)com",
	"dana [at] example [dot] org",
	"dana at gmail.com",
	"dana dot smith at example dot co dot uk",
])("replaces the address %s", (address) => {
	expect(getAnonymizedText(`She wrote to ${address} again.`)).toBe("She wrote to [EMAIL] again.");
});

test.each([
	["It's dana@example.com.", "It's [EMAIL]."],
	["<dana@example.com>, 'sam@example.com'", "<[EMAIL]>, '[EMAIL_2]'"],
	["dana@example.com/sam@example.com", "[EMAIL]/[EMAIL_2]"],
	["mailto:dana@example.com?", "mailto:[EMAIL]?"],
	["and then...dana@example.com", "and then...[EMAIL]"],
	["请联系dana@example.com谢谢", "请联系[EMAIL]谢谢"],
])("keeps the text around the address in %s", (text, expected) => {
	expect(getAnonymizedText(text)).toBe(expected);
});

test.each([
	"She tagged @dana.smith again",
	"Dinner@7.30 or drinks @ Joe's. Come on",
	"I bought it at example.com",
	"Be there at 8 on the dot or else",
])("leaves %s alone", (text) => {
	expect(getAnonymizedText(text)).toBe(text);
});
