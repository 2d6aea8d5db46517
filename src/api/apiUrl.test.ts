import {resolveApiUrl} from './apiUrl';

const DEVELOPMENT = {
  apiUrl: undefined,
  expoHostUri: undefined,
  developmentPort: '3000',
  isDevelopment: true,
};
const RELEASE = {...DEVELOPMENT, isDevelopment: false};

describe('resolveApiUrl', () => {
  it('uses the host of the Expo server in development', () => {
    const settings = {...DEVELOPMENT, expoHostUri: '192.168.1.20:8081'};

    expect(resolveApiUrl(settings)).toBe('http://192.168.1.20:3000');
  });

  it('uses localhost in development when expoHostUri is undefined', () => {
    expect(resolveApiUrl(DEVELOPMENT)).toBe('http://localhost:3000');
  });

  it('accepts an http apiUrl in development', () => {
    expect(resolveApiUrl({...DEVELOPMENT, apiUrl: 'http://api.test'})).toBe('http://api.test');
  });

  it('accepts an https apiUrl in a release build', () => {
    expect(resolveApiUrl({...RELEASE, apiUrl: 'https://api.test'})).toBe('https://api.test');
  });

  it.each([undefined, '', 'http://api.test'])('throws for apiUrl %p in a release build', apiUrl => {
    expect(() => resolveApiUrl({...RELEASE, apiUrl})).toThrow('API_URL must be an https URL');
  });
});
