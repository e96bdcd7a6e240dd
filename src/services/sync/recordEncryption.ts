import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToUtf8,
  concatBytes,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64 } from '@scure/base';
import { v4 as createUuid } from 'uuid';
import { getRecordVersion } from '../../domain/mergeRecords';
import { listRecordSchema, type ListRecord } from '../../domain/records';
import type { EncryptedRecord } from './sync.types';
import type { SyncKeys } from './syncKeys';

const FORMAT_VERSION = 1;
const NONCE_OFFSET = 1;
const CIPHERTEXT_OFFSET = NONCE_OFFSET + xchacha20poly1305.nonceLength;
const PADDING_BLOCK_BYTES = 256;
const PADDING_BYTE = ' '.charCodeAt(0);

/** Returns the id of `record` on the server. All devices derive the same id for an override. */
export const getRecordId = (record: ListRecord, keys: SyncKeys): string =>
  record.kind === 'item'
    ? record.id
    : createUuid({
        random: hmac(sha256, keys.recordIdKey, utf8ToBytes(record.normName)),
      });

const encodeAssociatedData = ({
  id,
  updatedAt,
  deviceId,
  isDeleted,
}: Omit<EncryptedRecord, 'payload'>): Uint8Array =>
  utf8ToBytes(
    JSON.stringify([FORMAT_VERSION, id, updatedAt, deviceId, isDeleted]),
  );

/** Pads the JSON with spaces, so that a payload's length does not give away the name. */
const encodePlaintext = (record: ListRecord): Uint8Array => {
  const json = utf8ToBytes(JSON.stringify(record));
  const blockCount = Math.ceil(json.length / PADDING_BLOCK_BYTES);
  const plaintext = new Uint8Array(blockCount * PADDING_BLOCK_BYTES);
  plaintext.fill(PADDING_BYTE).set(json);
  return plaintext;
};

export const encryptRecord = (
  record: ListRecord,
  keys: SyncKeys,
): EncryptedRecord => {
  const metadata = {
    id: getRecordId(record, keys),
    ...getRecordVersion(record),
  };
  const nonce = randomBytes(xchacha20poly1305.nonceLength);
  const ciphertext = xchacha20poly1305(
    keys.encryptionKey,
    nonce,
    encodeAssociatedData(metadata),
  ).encrypt(encodePlaintext(record));
  const payload = concatBytes(Uint8Array.of(FORMAT_VERSION), nonce, ciphertext);
  return { ...metadata, payload: base64.encode(payload) };
};

/** Returns null if `record` was altered, has another key or format, or fails validation. */
export const decryptRecord = (
  record: EncryptedRecord,
  keys: SyncKeys,
): ListRecord | null => {
  try {
    const payload = base64.decode(record.payload);
    if (payload[0] !== FORMAT_VERSION) {
      return null;
    }
    const plaintext = xchacha20poly1305(
      keys.encryptionKey,
      payload.subarray(NONCE_OFFSET, CIPHERTEXT_OFFSET),
      encodeAssociatedData(record),
    ).decrypt(payload.subarray(CIPHERTEXT_OFFSET));
    return listRecordSchema.parse(JSON.parse(bytesToUtf8(plaintext)));
  } catch {
    return null;
  }
};
