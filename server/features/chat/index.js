import { mayReadAttachment } from './attachments.js';
import { eraseChats } from './erasure.js';
import { frames } from './frames.js';
import { routes } from './routes.js';
import { openThread } from './threads.js';

export const chat = {
  name: 'chat',
  routes,
  frames,
  reactions: { 'care.begun': openThread, 'provider.erased': eraseChats },
  fileReaders: { attachment: mayReadAttachment },
};
