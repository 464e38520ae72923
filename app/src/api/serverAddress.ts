/** A phone build is told where its server is. */
export const serverAddress: string = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');
