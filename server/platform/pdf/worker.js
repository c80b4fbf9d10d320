import { sign } from './sign.js';
import { typeset } from './typeset.js';

export default function makePdf({ credential, ...order }) {
  const bytes = typeset(order);
  return credential ? sign(bytes, credential, order.createdAt) : bytes;
}
