/** The port of the web client and the API under `npm run dev`. */
export const DEV_PORT = 5173;

/** The ports of the test login and of the fake streaming services. */
export const IDENTITY_PORT = 5174;
export const STREAMING_PORT = 5175;

export const METRO_PORT = 8081;

/** Responds with a DevStatus. */
export const DEV_STATUS_PATH = '/dev/status';

export interface DevStatus {
  /** False when `npm run dev` runs without DATABASE_URL. */
  hasServer: boolean;
}

/** The sign-in code that FakeApiClient accepts for every address. */
export const FAKE_SIGN_IN_CODE = '246810';
