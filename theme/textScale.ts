/** Android scales text by itself. */
export const emulatedTextScale = 1;
