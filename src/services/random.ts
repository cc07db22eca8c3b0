import { getRandomValues } from "expo-crypto";
import { customRandom, urlAlphabet } from "nanoid";

/** Hermes has no global crypto, which nanoid's default generator requires. */
function getRandomBytes(byteCount: number): Uint8Array {
	return getRandomValues(new Uint8Array(byteCount));
}

export const generateId: () => string = customRandom(urlAlphabet, 21, getRandomBytes);

export const generateDatabaseKey: () => string = customRandom(
	"0123456789abcdef",
	64,
	getRandomBytes,
);
