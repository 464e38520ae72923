import { perServer, type Context } from '../platform/context';
import { VenueDirectory } from './directory';
import { clubs } from './tables';

const VENUES_CHANGED = 'venues';

const copyOf = perServer((root) => {
  const copy: { reading?: Promise<VenueDirectory> } = {};
  root.signals.subscribe(VENUES_CHANGED, () => void delete copy.reading);
  return copy;
});

/** This server's copy of every venue, read on first use after a change. Not for a transaction. */
export function directoryOf(context: Context): Promise<VenueDirectory> {
  const copy = copyOf(context);
  copy.reading ??= context.root.db
    .select()
    .from(clubs)
    .then(
      (rows) => new VenueDirectory(rows),
      (error: unknown) => {
        delete copy.reading;
        throw error;
      },
    );
  return copy.reading;
}

export const announceVenueChange = (context: Context): Promise<void> =>
  context.signals.announce(context, VENUES_CHANGED);
