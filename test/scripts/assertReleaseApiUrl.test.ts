import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { assertReleaseApiUrl } from '../../scripts/assertReleaseApiUrl';

let envPath: string;

beforeEach(() => {
  envPath = path.join(mkdtempSync(path.join(tmpdir(), 'env-')), '.env');
});

afterEach(() => {
  rmSync(path.dirname(envPath), { recursive: true });
});

test('accepts an HTTPS URL in .env', () => {
  writeFileSync(envPath, 'API_URL="https://api.example.com"\n');

  expect(() => assertReleaseApiUrl(envPath, {})).not.toThrow();
});

test('refuses a missing API_URL', () => {
  expect(() => assertReleaseApiUrl(envPath, {})).toThrow('API_URL=""');
});

test.each(['http://api.example.com', 'api.example.com', 'https://'])(
  'refuses API_URL=%s',
  apiUrl => {
    expect(() => assertReleaseApiUrl(envPath, { API_URL: apiUrl })).toThrow(
      'requires an HTTPS API_URL',
    );
  },
);

test('the environment overrides .env', () => {
  writeFileSync(envPath, 'API_URL=http://localhost:8000\n');
  const env = { API_URL: 'https://api.example.com' };

  expect(() => assertReleaseApiUrl(envPath, env)).not.toThrow();
});

test('.env.local overrides .env', () => {
  writeFileSync(envPath, 'API_URL=https://api.example.com\n');
  writeFileSync(`${envPath}.local`, 'API_URL=http://localhost:8000\n');

  expect(() => assertReleaseApiUrl(envPath, {})).toThrow('localhost');
});
