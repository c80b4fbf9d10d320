// The real server with its sample clinic, and React Native's network globals pointed at it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import NodeWebSocket from 'ws';

/** As much of XMLHttpRequest as axios uses. */
class Request {
  static inFlight = 0;
  onloadend = null;
  headers = {};

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  getAllResponseHeaders = () => '';

  async send(body) {
    Request.inFlight++;
    try {
      const reply = await fetch(this.url, { method: this.method, headers: this.headers, body });
      this.status = reply.status;
      if (this.responseType === 'blob') this.response = Buffer.from(await reply.arrayBuffer());
      else this.responseText = await reply.text();
      this.onloadend();
    } catch (error) {
      this.onerror(error);
    } finally {
      Request.inFlight--;
    }
  }
}

class WebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    // Node throws an error that nothing listens to. A phone just closes the socket.
    this.on('error', () => {});
  }
}

class FileReader {
  readAsDataURL(bytes) {
    this.result = `data:;base64,${bytes.toString('base64')}`;
    this.onload();
  }
}

export const requestsInFlight = () => Request.inFlight;

/** Call it before loading the app, which reads the address once. */
export async function startDemoServer() {
  const server = spawn(process.execPath, [join(__dirname, '../../server/cli.js'), 'demo', '--memory'], {
    env: { PATH: process.env.PATH, PORT: '0', RATE_LIMIT_PER_MINUTE: '1000000' },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const exit = once(server, 'exit');
  const [url, password] = await new Promise((resolve, reject) => {
    let address;
    createInterface(server.stdout).on('line', line => {
      address ??= /^Telepsych demo: (\S+)/.exec(line)?.[1];
      const signIn = /@example\.com\s+(\S+)$/.exec(line);
      if (signIn) resolve([address, signIn[1]]);
    });
    exit.then(() => reject(new Error('The demo did not start. Try `node server/cli.js demo --memory`.')));
  });

  process.env.TELEPSYCH_SERVER = url;
  Object.assign(global, { XMLHttpRequest: Request, FileReader, WebSocket });
  return { password, stop: () => server.kill() && exit };
}
