/** Where the JPEGs live, by their row's id. Each call throws when the store cannot be reached. */
export interface PhotoStore {
  /** Once it resolves the photo is durable. No reader ever sees a part of one. */
  put(id: string, jpeg: Buffer): Promise<void>;
  get(id: string): Promise<Buffer | null>;
  /** Safe to repeat, and for a photo whose `put` failed. */
  remove(id: string): Promise<void>;
}
