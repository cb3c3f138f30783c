/** Returns the configured API address without a trailing slash. Only a debug build may use plain HTTP. */
export function parseApiUrl(apiUrl: string | undefined, { isDebugBuild }: { isDebugBuild: boolean }): string {
  const prefixes = isDebugBuild ? ['https://', 'http://'] : ['https://'];
  if (!apiUrl || !prefixes.some((prefix) => apiUrl.startsWith(prefix))) {
    throw new Error(`API_URL must start with ${prefixes.join(' or ')}, received ${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, '');
}
