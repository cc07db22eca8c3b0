/** Frequent words, without accents, that English vents do not use. */
export const NON_ENGLISH_WORDS_BY_LANGUAGE: Record<string, string> = {
	spanish: `que quiero quiere quieres estoy esta estas esto eso pero porque por para una uno los las
		del muy mas nada nunca siempre tengo tiene puedo dejame deja basta harto harta dinero jefe odio
		necesito todo todos cuando ella eres soy voy llames llamarme hablar trabajo otra vez mis tus paz
		aguanto casa madre suegra hermana hermano amiga novio toques vengas cansada cansado`,
	french: `je j'ai j'en c'est n'est suis veux veut peux pas moi toi mais avec elle il ils nous vous
		une des est et marre laisse arrete jamais toujours rien tout trop mes tes qui quoi fait
		faire besoin fous paix tranquille deteste argent`,
	german: `ich nicht nichts und ist das der du dich mich mir dir mein meine meinen kein keine ein eine
		auf mit mehr immer habe hab lass ruhe bitte schon wieder aber warum sie nein zu hor kann geld
		geh weg hau nervt`,
	portuguese: `nao voce eu meu minha quero estou muito mais isso ele ela uma aguento deixa dinheiro
		sempre chega tenho fala em pra`,
	italian: `che sono voglio vuole piu mio sua della lasciami perche smettila posso stufa stufo
		questo niente soldi sei faccio gli`,
	dutch: "ik niet het een mijn jij wil geen heb zijn maar altijd laat meer hou ze zij voor",
	scandinavian: "jag jeg inte ikke och og mig meg deg det att vill vil ar sluta orkar vara ifred",
	polish: "nie sie jest jestem mnie chce moja moj ze daj spokoj dosc przestan juz ciagle",
	turkish: "bir ve beni bana cok artik yeter istemiyorum degil neden icin rahat lutfen sen bu",
	indonesian: "aku saya kamu tidak nggak gak mau yang ini itu jangan lagi selalu sudah tolong",
	tagalog: "ang ng mga ako ko mo siya hindi ayoko naman lang talaga ka sayo kasi",
	swahili: "mimi wewe yeye sitaki sana kwa yangu wangu tafadhali niache nimechoka kila hapana",
	vietnamese: "toi khong cua nua muon duoc anh nguoi dung lam",
	hindi: `hai hain hoon hu nahi nahin nhi mujhe mujhse mera meri mere tum tumse tumhe tera teri tu
		aap kya kyun kyu karo kar karta karti karna raha rahi rahe bahut bohot baat paise paisa mein ki
		ke se pe aur bhi kuch koi chahiye akela chhod gaya gayi hamesha wapas ghar yeh woh`,
	arabic: "ana enta inta mish msh khalas ayez kteer",
};

/** English words that are also frequent in a language above, so they are evidence for neither. */
export const AMBIGUOUS_WORDS = `a ab al am an as band bas ben come con da dan dat de di die do e
	el en ha he ho in is la le ma main mam man mat me met mi mon na no non o on pace rust sin so son
	stare te to ton was will y ya`;

/** English that the word vector table lacks, mostly slang and regional words. */
export const ADDITIONAL_ENGLISH_WORDS = `abeg abi acha achha argh arre arrey aye bhai biko bro
	bruh cannae comot deadass dem dey didi dinnae ffs fi finna fml fr haba highkey i innit istg jare
	ji joor lah leh lmao lmfao lol lor lowkey nae nah naw nope nuh oga omfg omo ong oya periodt pikin
	prepone sabi sef sha smfh smh stg sus ugh una vex wahala wee wetin wey wth yaar yuh`;
