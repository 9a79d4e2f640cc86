/** The emulators keep a `demo-` project away from every real Firebase service. */
export const DEV_PROJECT_ID = 'demo-wristward';

export const METRO_PORT = 8081;
