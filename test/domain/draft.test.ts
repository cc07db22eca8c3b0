import { appendText } from "@/src/domain/draft";

test.each([
	["", "two", "two"],
	["one", "", "one"],
	["one", "two", "one two"],
	["one\n", "two", "one\ntwo"],
])("appendText(%j, %j) is %j", (text, addition, expected) => {
	expect(appendText(text, addition)).toBe(expected);
});
