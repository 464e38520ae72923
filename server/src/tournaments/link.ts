/** The app's path for a tournament's page. */
export const tournamentLink = (id: string): string => `/tournaments/${id}`;
