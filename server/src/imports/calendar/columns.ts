import type { Columns } from '../reader/columns';
import type { TableRow } from '../reader/table';

const list = (headings: string): string[] => headings.split(/,\s+/);

const headings = {
  name: list(`Tournament, Tournament name, Name of tournament, Name of the tournament, Event name,
    Name of event, Name of the event, Championship, Name of the championship, Competition, Name,
    Title, Tournament title, Event, Tournaments`),
  start: list(`Start date, Tournament start date, Event start date, Start, Starts, Starts on,
    Starting date, From, From date, Date from, First day, Begins`),
  end: list(`End date, Tournament end date, Event end date, End, Ends, Ends on, Ending date, To,
    To date, Date to, Last day, Finish, Finish date, Until`),
  dates: list(`Dates, Date, Tournament dates, Tournament date, Event dates, Event date, When,
    Proposed dates, Tentative dates, Period, Schedule, Duration`),
  month: list('Month'),
  year: list('Year'),
  venue: list(
    'Venue, Venue name, Tournament venue, Venue address, Club, Host club, Location, Where',
  ),
  city: list('City, Town, Host city, Venue city, City name, Place, Location'),
  country: list('Country, Country code, Host country, Nation'),
  categories: list(`Categories, Age groups, Age group, Age categories, Age category, Events,
    Event categories, Divisions, Division, Draws, Category, Event, Ages`),
  entryClose: list(`Entry deadline, Entry close, Entries close, Entry closes, Entry close date,
    Entry closing date, Entries close on, Closing date, Closing date for entries, Close of entries,
    Last date of entry, Last date for entry, Last date of entries, Last date for entries,
    Entry last date, Last entry date, Last date of registration, Last date, Registration deadline,
    Registration closes, Registration end date, Entry end date, Deadline, Enter by`),
  entryOpen: list(`Entries open, Entry open, Entry opens, Entry open date, Entries open on,
    Entry opening date, Opening date, Registration opens, Registration start date`),
  level: list(`Level, Tournament level, Stars, Star, Star rating, Star category, Grade, Tier,
    Rating, Category`),
  fee: list('Entry fee, Entry fees, Fee, Fees, Registration fee'),
  entryUrl: list(`Entry link, Entry URL, Entry form, Registration link, Registration URL, Link,
    URL, Website`),
  status: list('Status, Tournament status, Disruption, Remarks, Remark'),
  cancelled: list('Cancelled, Canceled, Is cancelled'),
  confirmed: list('Confirmed, Date status, Dates confirmed'),
  notes: list('Notes, Note, Remarks, Remark, Comments, Comment, Details'),
  externalId: list(`ID, Tournament ID, Event ID, External ID, Federation ID, Tournament code,
    Event code`),
};

export type CalendarField = keyof typeof headings;
export type CalendarRow = TableRow<CalendarField>;

export const calendarColumns: Columns<CalendarField> = {
  headings,
  required: [['name'], ['dates', 'start']],
};
