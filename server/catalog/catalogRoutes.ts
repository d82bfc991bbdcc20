import type { Server, ServerContext } from '../ServerContext';

export function registerCatalogRoutes(
  _server: Server,
  _context: ServerContext,
): void {}
