import { detectRelationship } from "@/src/rewrite/built-in/detect-relationship";

test.each([
	["My boss keeps texting me", null],
	["a co-worker ate my lunch", null],
	["This guy from work won't take a hint", null],
	["My manager called while I was with my mum", null],
	["Jess wants me to cover her shift", null],
	["She wants more changes", "Client"],
	["He's late again", "Sam (work)"],
	["My wife is furious that he rang at midnight", "my boss"],
	["I am so sick of my boss", null],
	["furious with my boss", null],
	["angry at my manager", null],
	["tell my boss no", null],
	["How do I say no to my supervisor", null],
	["I've had it with the client", null],
])("%j with label %j is work", (text, label) => {
	expect(detectRelationship({ text, label })).toBe("work");
});

test.each([
	["my mum calls me at work", null],
	["She embarrassed me in front of my boss", null],
	["All he talks about is his manager", null],
	["You're not my boss", null],
	["The property manager let himself in", null],
	["My sister rang while I was in a meeting", null],
	["My boss heard the whole call", "Dad"],
	["😤", null],
	["She threatened to tell my boss", null],
	["I'm furious with my sister, my boss heard everything", null],
])("%j with label %j is personal", (text, label) => {
	expect(detectRelationship({ text, label })).toBe("personal");
});
