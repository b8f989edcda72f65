import type { ConnectivityService } from '@weeklane/app/src/services/device/ConnectivityService';

export class FakeConnectivity implements ConnectivityService {
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private isOnline = true;

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
