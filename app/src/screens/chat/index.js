import { ChatScreen } from './ChatScreen';

export { ChatsTab } from './ChatsTab';

export const chatScreens = { Chat: ChatScreen };
