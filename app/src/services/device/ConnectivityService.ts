export interface ConnectivityService {
  /** Calls `listener` with the current state and after each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
