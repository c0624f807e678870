export interface CryptoService {
  /** Lower-case hex SHA-256 of a text's UTF-8 bytes. */
  sha256(text: string): Promise<string>;
  randomUuid(): string;
}
