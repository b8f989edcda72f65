import { startPreview } from './startPreview';

/** A development bundle, so that React's warnings reach the console. */
export default function startServers(): Promise<() => Promise<void>> {
  return startPreview('development');
}
