export interface Session {
  /** Identifies one sign-in on this device. It does not change when the tokens rotate. */
  id: string;
  customerId: string;
  accessToken: string;
  refreshToken: string;
}

/** Whose data a row on the device is. */
export type OwnerId = 'guest' | `customer:${string}`;
