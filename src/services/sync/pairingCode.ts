import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

const KEY_LENGTH_BYTES = 16;
const CHECKSUM_LENGTH_BYTES = 4;

const LINK_PREFIX = 'hereabouts://link?code=';
const LINK_PATTERN = /hereabouts:\/\/link\/?\?(?:\S*&)?code=([\w-]+)/i;
const IGNORED_CHARACTERS = /[^\p{L}\p{N}]/gu;
const SYMBOLS_PATTERN = /^[0-9A-Z]{32}$/;

const removeSeparators = (text: string): string =>
  text.replace(IGNORED_CHARACTERS, '');

/** Returns `key` and its checksum in Crockford's Base32, in groups of four. */
const encodePairingCode = (key: Uint8Array): string => {
  const checksum = sha256(key).subarray(0, CHECKSUM_LENGTH_BYTES);
  return base32crockford
    .encode(concatBytes(key, checksum))
    .replace(/.{4}(?!$)/g, '$&-');
};

/** Returns the sync key in `pairingCode`, without verifying the checksum. */
export const decodePairingCode = (pairingCode: string): Uint8Array =>
  base32crockford
    .decode(removeSeparators(pairingCode))
    .subarray(0, KEY_LENGTH_BYTES);

/** Returns a new random sync key as a pairing code. */
export const generatePairingCode = (): string =>
  encodePairingCode(randomBytes(KEY_LENGTH_BYTES));

/**
 * Returns the canonical form of a typed code or a pasted link, or null if its
 * checksum is wrong. Ignores case and separators, and reads O as 0, I and L as 1, and U as V.
 */
export const parsePairingCode = (text: string): string | null => {
  const code = LINK_PATTERN.exec(text)?.[1] ?? text;
  const symbols = removeSeparators(code.normalize('NFKC'))
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V');
  if (!SYMBOLS_PATTERN.test(symbols)) {
    return null;
  }
  const canonicalCode = encodePairingCode(decodePairingCode(symbols));
  return removeSeparators(canonicalCode) === symbols ? canonicalCode : null;
};

export const createPairingLink = (pairingCode: string): string =>
  LINK_PREFIX + pairingCode;
