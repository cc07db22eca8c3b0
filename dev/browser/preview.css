/* With its default of plaintext, Chromium takes ten seconds to lay out a 1 MB paste. */
textarea {
	unicode-bidi: normal;
}
