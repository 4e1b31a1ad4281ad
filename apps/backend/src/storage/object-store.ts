/** Photo files. The server generates every key, and writes each key once. */
export interface ObjectStore {
  /** Resolves once the object is durable. */
  putObject(key: string, bytes: Buffer): Promise<void>;
  /** Undefined when the object does not exist. */
  getObject(key: string): Promise<Buffer | undefined>;
  /** Succeeds when the object does not exist. */
  deleteObject(key: string): Promise<void>;
}
