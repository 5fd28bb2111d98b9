export interface StoredSession {
  sessionToken: string;
  userId: string;
}

export interface TokenStorage {
  readSession(): Promise<StoredSession | null>;
  writeSession(session: StoredSession): Promise<void>;
  deleteSession(): Promise<void>;
}
