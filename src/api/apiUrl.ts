export interface ApiUrlSettings {
  /** `API_URL` at build time. */
  apiUrl: string | undefined;
  /** The address of the Expo development server, such as "192.168.1.20:8081". */
  expoHostUri: string | undefined;
  developmentPort: string;
  isDevelopment: boolean;
}

/** In development, the API defaults to the machine that serves the bundle. */
export function resolveApiUrl(settings: ApiUrlSettings): string {
  const {apiUrl, expoHostUri = 'localhost', developmentPort, isDevelopment} = settings;
  if (isDevelopment && !apiUrl) {
    return `http://${new URL(`http://${expoHostUri}`).hostname}:${developmentPort}`;
  }
  if (!apiUrl || (!isDevelopment && !apiUrl.startsWith('https://'))) {
    throw new Error(`API_URL must be an https URL in a release build, received ${apiUrl}`);
  }
  return apiUrl;
}
