import { readFileSync } from 'node:fs';
import path from 'node:path';

export const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

export function readFixture(name: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, name)));
}

export function readJsonFixture(name: string) {
  return JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, name), 'utf8'));
}

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}
