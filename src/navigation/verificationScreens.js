export const verificationScreens = null;
