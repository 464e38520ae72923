import { importsApi } from '@squash/core/imports/api';
import { IMPORT_KINDS } from '@squash/core/imports/kinds';
import { MAX_IMPORT_MEGABYTES } from '@squash/core/imports/limits';
import type { RegisterRoute } from '../platform/route';
import { readUpload } from '../platform/upload';
import { registeredKinds } from './importers';
import { runImport } from './runImport';

export function importRoutes(route: RegisterRoute): void {
  route(importsApi.kinds, ({ context }) => ({ items: registeredKinds(context), nextCursor: null }));

  for (const kind of IMPORT_KINDS) {
    route(importsApi.run(kind), async ({ context, query, request }) => {
      const { bytes } = await readUpload(request, MAX_IMPORT_MEGABYTES);
      return runImport(context, kind, bytes, query);
    });
  }
}
