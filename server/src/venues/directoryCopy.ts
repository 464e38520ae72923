import { eq } from 'drizzle-orm';
import { perServer, type Context } from '../platform/context';
import { VenueDirectory } from './directory';
import { clubs } from './tables';

const VENUES_CHANGED = 'venues';

interface Copy {
  reading?: Promise<VenueDirectory>;
}

/** A reading that fails is dropped, so that the next use starts afresh. */
function keep(copy: Copy, reading: Promise<VenueDirectory>): Promise<VenueDirectory> {
  reading.catch(() => copy.reading === reading && delete copy.reading);
  return (copy.reading = reading);
}

const readAll = async ({ db }: Context): Promise<VenueDirectory> =>
  new VenueDirectory(await db.select().from(clubs));

async function readAgain(
  { db }: Context,
  from: VenueDirectory,
  id: string,
): Promise<VenueDirectory> {
  const [venue] = await db.select().from(clubs).where(eq(clubs.id, id));
  return venue ? from.with(venue) : from;
}

const copyOf = perServer((root) => {
  const copy: Copy = {};
  root.signals.subscribe(VENUES_CHANGED, (id) => {
    if (!id || !copy.reading) return void delete copy.reading;
    void keep(
      copy,
      copy.reading.then((directory) => readAgain(root, directory, id)),
    );
  });
  return copy;
});

/** This server's copy of every venue, read on first use. Not for a transaction. */
export function directoryOf(context: Context): Promise<VenueDirectory> {
  const copy = copyOf(context);
  return copy.reading ?? keep(copy, readAll(context.root));
}

/** With an ID, servers read just that venue again. With none, they read them all. */
export const announceVenueChange = (context: Context, id?: string): Promise<void> =>
  context.signals.announce(context, VENUES_CHANGED, id);
