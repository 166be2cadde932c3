export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
}

/** Returns a new id that is unique across devices. */
export type IdGenerator = () => string;
