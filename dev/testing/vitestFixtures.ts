import { createSocket } from '@weeklane/app/src/sync/liveConnection';
import { openPool } from '@weeklane/server/database/connection';
import type pg from 'pg';
import type { Socket } from 'socket.io-client';
import { afterAll, onTestFinished } from 'vitest';
import { createScratchDatabase, dropDatabase } from '../server/databases';
import { SimulatedDevice, type SimulatedDeviceOptions } from './SimulatedDevice';
import { startTestServer, type TestServer, type TestServerOptions } from './startTestServer';
import type { TestUser } from './TestUser';

/** Call at the top level of a test file. The server closes after the file's last test. */
export async function startServerForFile(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(server.close);
  return server;
}

/** Call at the top level of a test file. The empty database is dropped after the file's last test. */
export async function openScratchPool(): Promise<pg.Pool> {
  const databaseUrl = await createScratchDatabase();
  const pool = await openPool(databaseUrl, console.error);
  afterAll(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  return pool;
}

/** The device closes when the current test ends. */
export async function openDevice(user: TestUser, options?: SimulatedDeviceOptions): Promise<SimulatedDevice> {
  const device = await SimulatedDevice.open(user, options);
  onTestFinished(() => device.engine.close());
  return device;
}

export function waitForSocketEvent(socket: Socket, eventName: string): Promise<unknown> {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** The socket disconnects when the current test ends. */
export async function connectSocket(user: TestUser, apiUrl = user.apiUrl): Promise<Socket> {
  const socket = createSocket(apiUrl, user.auth.token).connect();
  onTestFinished(() => void socket.disconnect());
  await waitForSocketEvent(socket, 'connect');
  return socket;
}
