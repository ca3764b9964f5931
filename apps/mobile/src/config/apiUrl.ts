/** Returns the address of the API, which Expo inlines from EXPO_PUBLIC_API_URL at build time. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the API address and build again.');
  }
  return apiUrl.replace(/\/+$/, '');
}
