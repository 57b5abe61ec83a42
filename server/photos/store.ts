export interface StoredPhoto {
  id: string;
  storedAt: Date;
}

/** Where the JPEGs live, by their row's id. Each call throws when the store cannot be reached. */
export interface PhotoStore {
  /** Once it resolves the photo is durable. No reader ever sees a part of one. */
  put(id: string, jpeg: Buffer): Promise<void>;
  get(id: string): Promise<Buffer | null>;
  /** Safe to repeat, and for a photo whose `put` failed. */
  remove(id: string): Promise<void>;
  /** Every photo, a page at a time, and nothing else that the store holds. */
  list(): AsyncIterable<StoredPhoto[]>;
  /** A short text beside the photos. Of several written at once, any one stays, whole. */
  writeHeartbeat(text: string): Promise<void>;
  readHeartbeat(): Promise<string | null>;
}

/** The id in a photo's file name. Undefined for any other name. */
export function photoIdIn(name: string): string | undefined {
  return /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.jpg$/.exec(name)?.[1];
}
