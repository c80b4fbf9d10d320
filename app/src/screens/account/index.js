export const signedOutScreens = { SignIn: () => null };
export const licenceScreens = {};
