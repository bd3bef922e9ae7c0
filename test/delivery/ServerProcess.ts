import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import axios from 'axios';
import getPort from 'get-port';

import { waitUntil } from '../waitUntil';

async function reserveAddress() {
  return `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
}

/** One process of the development server, which keeps its addresses across restarts. */
export class ServerProcess {
  private child: ChildProcess | undefined;

  private constructor(
    private readonly command: string[],
    private readonly variables: Record<string, string>,
  ) {}

  static async create(command: string[], variables: Record<string, string>) {
    return new ServerProcess(command, {
      ...variables,
      HTTP_ADDRESS: await reserveAddress(),
      SOCKET_ADDRESS: await reserveAddress(),
      CONTROL_ADDRESS: await reserveAddress(),
    });
  }

  getUrl(listener: 'HTTP' | 'SOCKET' | 'CONTROL') {
    return `http://${this.variables[`${listener}_ADDRESS`]}`;
  }

  async start() {
    const [executablePath, ...flags] = this.command;
    this.child = spawn(executablePath, flags, {
      env: { ...process.env, ...this.variables },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await waitUntil(() => axios.get(`${this.getUrl('CONTROL')}/dev/logins`));
  }

  async stop(signal: 'SIGINT' | 'SIGKILL') {
    if (this.child?.kill(signal)) {
      await once(this.child, 'exit');
    }
  }
}
