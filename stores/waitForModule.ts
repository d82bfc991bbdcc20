import { createNetworkError } from '../model/errors';

/** Awaits an `import()`. In a browser that is a request, so its failure becomes a network error. */
export function waitForModule<Module>(
  pendingModule: Promise<Module>,
): Promise<Module> {
  return pendingModule.catch(() => {
    throw createNetworkError();
  });
}
