export const chatScreens = {};
export const ChatsTab = () => null;
