import { getHelpResources } from "@/src/safety/helplines";

test.each([
	["US", "911", "988"],
	["CA", "911", "988"],
	["GB", "999", "116 123"],
	["IE", "112", "116 123"],
	["AU", "000", "13 11 14"],
	["NZ", "111", "1737"],
])("%s has emergency number %s and crisis line %s", (region, emergencyNumber, phoneNumber) => {
	expect(getHelpResources(region)).toMatchObject({ emergencyNumber, crisis: { phoneNumber } });
});

test.each([
	["US", { phoneNumber: "1-800-799-7233" }],
	["CA", { website: "sheltersafe.ca" }],
	["GB", { phoneNumber: "0808 2000 247" }],
	["IE", { phoneNumber: "1800 341 900" }],
	["AU", { phoneNumber: "1800 737 732" }],
	["NZ", { phoneNumber: "0800 456 450" }],
])("%s has abuse helpline %j", (region, contact) => {
	expect(getHelpResources(region).abuse).toMatchObject(contact);
});

test("only crisis lines that accept texts have a text number", () => {
	const regions = ["US", "CA", "GB", "IE", "AU", "NZ"];
	const textRegions = regions.filter((region) => getHelpResources(region).crisis.textNumber);
	expect(textRegions).toEqual(["US", "CA", "NZ"]);
});

test.each([null, "", "DE", "constructor"])("region %j gets the global directory", (region) => {
	const directory = { name: "Find A Helpline", website: "findahelpline.com" };
	expect(getHelpResources(region)).toEqual({
		emergencyNumber: null,
		crisis: directory,
		abuse: directory,
	});
});
