/** A WebSocket with a server behind it that signs anyone in, and echoes each message as its receipt. */
export class EchoSocket {
  static install() {
    Object.assign(EchoSocket, { opened: [], received: [], reachable: true, answer: EchoSocket.echo });
    global.WebSocket = EchoSocket;
  }

  static echo = ({ type, ...message }) =>
    type === 'auth' ? { type: 'ready', now: new Date().toISOString() } : { type: 'message.new', message };

  static get latest() {
    return EchoSocket.opened.at(-1);
  }

  constructor() {
    EchoSocket.opened.push(this);
    setTimeout(() => (EchoSocket.reachable ? this.onopen?.() : this.onclose?.()));
  }

  send(data) {
    if (!EchoSocket.reachable) return;
    const frame = JSON.parse(data);
    EchoSocket.received.push(frame);
    const reply = EchoSocket.answer(frame);
    if (reply) this.push(reply);
  }

  push(frame) {
    setTimeout(() => this.onmessage?.({ data: JSON.stringify(frame) }));
  }

  close() {
    setTimeout(() => this.onclose?.());
  }
}
