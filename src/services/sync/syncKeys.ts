import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { decodePairingCode, parsePairingCode } from './pairingCode';

const DERIVED_KEY_LENGTH_BYTES = 32;

export interface SyncKeys {
  /** The sync key itself, in the form that is shown and stored. */
  pairingCode: string;
  authToken: string;
  encryptionKey: Uint8Array;
  recordIdKey: Uint8Array;
  /** Identifies the sync key in device storage. It grants no access. */
  fingerprint: string;
}

/** Derives one independent key per purpose. Throws if `text` is not a valid pairing code. */
export const deriveSyncKeys = (text: string): SyncKeys => {
  const pairingCode = parsePairingCode(text);
  if (pairingCode === null) {
    throw new Error('The pairing code has an invalid length or checksum');
  }
  const syncKey = decodePairingCode(pairingCode);
  const deriveKey = (label: string): Uint8Array =>
    hkdf(
      sha256,
      syncKey,
      undefined,
      utf8ToBytes(`hereabouts/v1/${label}`),
      DERIVED_KEY_LENGTH_BYTES,
    );
  return {
    pairingCode,
    authToken: bytesToHex(deriveKey('auth')),
    encryptionKey: deriveKey('encryption'),
    recordIdKey: deriveKey('record-id'),
    fingerprint: bytesToHex(deriveKey('fingerprint')),
  };
};
