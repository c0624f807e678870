export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Two stores, so that years of history add nothing to a launch. */
export interface PhoneStorage {
  /** The session, open jobs, drafts and the outbox. Read whole at launch. */
  current: KeyValueStore;
  /** The logbook and its records. Read when asked for. */
  history: KeyValueStore;
}
