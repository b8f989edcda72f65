import type { Api } from '../../http/createApi';
import type { ServerContext } from '../../ServerContext';

export function registerTrelloImportRoutes(api: Api, context: ServerContext): void {
  void [api, context];
}
