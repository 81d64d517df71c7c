// The bundler replaces each `process.env.EXPO_PUBLIC_*` expression with its value at build time.
declare const process: {env: Record<string, string | undefined>};

export const buildSettings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  hasAndroidMapsKey: Boolean(process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY),
};

/**
 * Returns `url` without a trailing slash. Tokens and positions must never travel over plain HTTP.
 */
export function requireHttpsUrl(url = ''): string {
  if (!/^https:\/\/[^\s/]\S*$/i.test(url.trim())) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is "${url}"`);
  }
  return url.trim().replace(/\/+$/, '');
}
