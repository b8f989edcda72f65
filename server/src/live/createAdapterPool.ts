import pg from 'pg';

const MAX_CONNECTION_COUNT = 4;

interface AdapterPoolCallbacks {
  onConnectionError: (error: Error) => void;
  onListenerLost: () => void;
}

/**
 * The socket.io adapter gets its own pool, so that a signal never waits behind transactions that wait for a lock.
 * The adapter does not release its LISTEN connection when that is lost, so the pool does it.
 */
export function createAdapterPool(databaseUrl: string, callbacks: AdapterPoolCallbacks): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: MAX_CONNECTION_COUNT, keepAlive: true });
  const acquiredClients = new Set<pg.PoolClient>();

  pool.on('error', callbacks.onConnectionError);
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.on('error', callbacks.onConnectionError);
    client.on('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
        callbacks.onListenerLost();
      }
    });
  });
  return pool;
}
