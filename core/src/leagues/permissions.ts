import { organises, type Viewer } from './league';
import { SIDES, type TieSide } from './tally';
import { hasBegun, lineUpsClosed, openRubbers, type TieSheet } from './tieSheet';

/** Why someone may not act, as the server refuses it. Null when they may. */
export type Objection = { status: 403 | 409; message: string } | null;

const notYours = (message: string): Objection => ({ status: 403, message });
const notNow = (message: string): Objection => ({ status: 409, message });

const runsTie = (sheet: TieSheet, viewer: Viewer): boolean =>
  organises(sheet.league, viewer) || SIDES.some((side) => sheet[side].captainId === viewer.id);

export const mayMarkRubbers = (sheet: TieSheet, viewer: Viewer): boolean =>
  runsTie(sheet, viewer) || sheet.refereeIds.includes(viewer.id);

const onceFinalised = (sheet: TieSheet, viewer: Viewer): Objection =>
  sheet.finalised && !organises(sheet.league, viewer)
    ? notYours('This tie is finalised. Ask the organiser to correct it.')
    : null;

export const objectionTo = {
  schedule: (sheet: TieSheet, viewer: Viewer): Objection =>
    runsTie(sheet, viewer)
      ? onceFinalised(sheet, viewer)
      : notYours('Only the two captains or the organiser can schedule this tie'),

  nameReferees: (sheet: TieSheet, viewer: Viewer): Objection =>
    runsTie(sheet, viewer)
      ? onceFinalised(sheet, viewer)
      : notYours('Only the two captains or the organiser can name referees'),

  setLineUp(sheet: TieSheet, viewer: Viewer, side: TieSide, now: number): Objection {
    if (viewer.id !== sheet[side].captainId)
      return notYours(`Only the captain of ${sheet[side].name} can set its line-up`);
    return lineUpsClosed(sheet, now)
      ? notNow('Line-ups closed when the tie started. Ask the organiser to correct who played.')
      : null;
  },

  correctLineUp(sheet: TieSheet, viewer: Viewer, now: number): Objection {
    if (!organises(sheet.league, viewer))
      return notYours('Only the organiser can correct who played');
    return lineUpsClosed(sheet, now)
      ? null
      : notNow('Until the tie starts, only the captain can set the line-up');
  },

  enterResults: (sheet: TieSheet, viewer: Viewer): Objection =>
    mayMarkRubbers(sheet, viewer)
      ? onceFinalised(sheet, viewer)
      : notYours('Only the captains, the organiser or a referee they named can enter results'),

  finalise(sheet: TieSheet, viewer: Viewer, now: number): Objection {
    if (!runsTie(sheet, viewer))
      return notYours('Only the two captains or the organiser can finalise this tie');
    const [open] = openRubbers(sheet, now);
    return open ? notNow(`Rubber ${open} has no result yet`) : null;
  },

  concede(sheet: TieSheet, viewer: Viewer, side: TieSide): Objection {
    if (viewer.id !== sheet[side].captainId && !organises(sheet.league, viewer))
      return notYours(`Only its captain or the organiser can concede for ${sheet[side].name}`);
    return hasBegun(sheet)
      ? notNow('Play has begun. Enter a walkover for each rubber that is left.')
      : null;
  },
};
