// A page has no splash screen.
export const hideSplash = async () => {};
