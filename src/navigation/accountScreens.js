/** The screens that every signed-in role has. */
export const accountScreens = null;
