export const LOCAL_MONGODB_URL = 'mongodb://127.0.0.1:27017';

/** `URL` cannot parse the list of hosts of a replica set. */
const URL_WITHOUT_OPTIONS_PATTERN = /^(\S+?:\/\/[^/?]+)[^?]*/;

/** The URL of `databaseName` with the hosts and options of `MONGODB_URL`, or on the local server. */
export function createDatabaseUrl(databaseName: string): string {
  const serverUrl = process.env.MONGODB_URL ?? LOCAL_MONGODB_URL;
  return serverUrl.replace(
    URL_WITHOUT_OPTIONS_PATTERN,
    (_match, origin) => `${origin}/${databaseName}`,
  );
}
