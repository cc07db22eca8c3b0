import { isNonEnglishText } from "@/src/classification/detect-non-english";

test.each([
	"别再给我打电话了",
	"もう無理",
	"Оставь меня в покое",
	"मुझे अकेला छोड़ दो",
	"لا أريد الذهاب",
	"我的boss总是半夜发消息",
	"No quiero ir",
	"Déjame en paz",
	"Mi hermana me pide dinero cada semana y ya no puedo más.",
	"J'en ai marre",
	"Mon patron m'envoie des messages tous les soirs",
	"Lass mich in Ruhe",
	"Ich will nicht",
	"Não aguento mais",
	"Non voglio venire",
	"Ik wil niet naar het feest",
	"mujhe nahi jaana",
	"mera boss raat ko bhi call karta hai",
	"Aku tidak mau pergi",
	"Beni rahat bırak",
	"En halua tulla juhliin huomenna",
])("detects %s as non-English", (text) => {
	expect(isNonEnglishText(text)).toBe(true);
});

test.each([
	"",
	"😡😡😡",
	"no",
	"ughhhh",
	"$500?!",
	"bruh she finna ghost me fr fr smh",
	"my freind keeps borowing mony",
	"Kindly do the needful and prepone the meeting yaar",
	"abeg make you no dey disturb me jare",
	"Oluwaseun and Priyanka won't stop",
	"[PERSON] [PERSON_2] [EMAIL] [PHONE]",
	"my fiancé is so blasé",
	"My mom says no tengo dinero and then buys a new purse",
	"whatever ¯\\_(ツ)_/¯",
])("accepts %s as English", (text) => {
	expect(isNonEnglishText(text)).toBe(false);
});
