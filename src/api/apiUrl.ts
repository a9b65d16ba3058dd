const DEVELOPMENT_API_URL = 'http://127.0.0.1:8080';

/** Validates the value that `EXPO_PUBLIC_API_URL` had at build time. A release build accepts only HTTPS. */
export function resolveApiUrl(configuredUrl: string | undefined, isRelease: boolean): string {
  if (isRelease && !configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL is "${configuredUrl ?? ''}", expected an https:// address in a release build`);
  }
  return configuredUrl || DEVELOPMENT_API_URL;
}
