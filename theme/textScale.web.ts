/** A browser's font scale is fixed at 1, so `?fontScale=2` stands for Android's large text. */
export const emulatedTextScale = Number(new URLSearchParams(location.search).get('fontScale')) || 1;
