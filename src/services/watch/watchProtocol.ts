import { z } from 'zod/v3';
import { STORE_CATEGORIES } from '../../domain/category';
import { LANGUAGES } from '../../domain/language';

export const WATCH_PROTOCOL_VERSION = 1;

/** With 20 stores beside it, a snapshot fits the 65,536 bytes of a live reply on watchOS. */
export const MAX_SNAPSHOT_BYTES = 52_000;
export const MAX_ACKNOWLEDGED_COMMANDS = 50;
export const LIVE_MESSAGE_TIMEOUT_MS = 15_000;
export const MAX_STORE_NAME_LENGTH = 60;
const MAX_DICTATION_LENGTH = 5000;
const MAX_TIME = Date.UTC(9000, 0);

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
/** Milliseconds since the Unix epoch. */
const timeSchema = z.number().int().min(0).max(MAX_TIME);
const countSchema = z.number().int().min(0);
const categorySchema = z.enum(STORE_CATEGORIES);
const version = z.literal(WATCH_PROTOCOL_VERSION);

export const watchMessageSchema = z.discriminatedUnion('kind', [
  z.object({ version, kind: z.literal('refresh') }),
  z.object({
    version,
    kind: z.literal('detect'),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    accuracyM: z.number().min(0),
  }),
  z.object({
    version,
    kind: z.literal('check'),
    id: idSchema,
    issuedAt: timeSchema,
    itemId: idSchema,
    itemUpdatedAt: timeSchema,
    isChecked: z.boolean(),
  }),
  z.object({
    version,
    kind: z.literal('add'),
    id: idSchema,
    issuedAt: timeSchema,
    text: z.string().max(MAX_DICTATION_LENGTH),
  }),
]);

const watchItemSchema = z.object({
  id: idSchema,
  name: z.string(),
  quantity: z.string().optional(),
  categories: z.array(categorySchema),
  isChecked: z.boolean(),
  updatedAt: timeSchema,
});

export const watchSnapshotSchema = z.object({
  version,
  kind: z.literal('snapshot'),
  revision: timeSchema,
  language: z.enum(LANGUAGES),
  items: z.array(watchItemSchema),
  truncatedCategories: z.array(categorySchema),
  acknowledgedCommandIds: z.array(idSchema),
});

const watchStoreSchema = z.object({
  name: z.string(),
  category: categorySchema,
  distanceM: countSchema,
});

export const additionSummarySchema = z.object({
  addedCount: countSchema,
  duplicateCount: countSchema,
  rejectedCount: countSchema,
});

export const watchReplySchema = z.discriminatedUnion('kind', [
  z.object({ version, kind: z.literal('ok'), snapshot: watchSnapshotSchema }),
  z.object({
    version,
    kind: z.literal('detection'),
    outcome: z.enum(['found', 'noStore', 'lookupFailed']),
    stores: z.array(watchStoreSchema),
    isRough: z.boolean(),
    snapshot: watchSnapshotSchema,
  }),
  z.object({
    version,
    kind: z.literal('addition'),
    ...additionSummarySchema.shape,
    snapshot: watchSnapshotSchema,
  }),
  z.object({
    version,
    kind: z.literal('error'),
    reason: z.enum(['unsupportedVersion', 'invalidMessage', 'storageFailed']),
  }),
]);

export type WatchMessage = z.infer<typeof watchMessageSchema>;
export type DetectRequest = Extract<WatchMessage, { kind: 'detect' }>;
export type CheckCommand = Extract<WatchMessage, { kind: 'check' }>;
export type AddCommand = Extract<WatchMessage, { kind: 'add' }>;
export type WatchCommand = CheckCommand | AddCommand;
export type WatchItem = z.infer<typeof watchItemSchema>;
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;
export type WatchStore = z.infer<typeof watchStoreSchema>;
export type AdditionSummary = z.infer<typeof additionSummarySchema>;
export type WatchReply = z.infer<typeof watchReplySchema>;
export type ErrorReply = Extract<WatchReply, { kind: 'error' }>;

export const buildErrorReply = (reason: ErrorReply['reason']): ErrorReply => ({
  version: WATCH_PROTOCOL_VERSION,
  kind: 'error',
  reason,
});

const envelopeSchema = z.object({ version: z.number().int() }).passthrough();

/** Returns the message in `json`, or the reply that refuses it. */
export const parseWatchMessage = (json: string): WatchMessage | ErrorReply => {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(json));
    return envelope.version === WATCH_PROTOCOL_VERSION
      ? watchMessageSchema.parse(envelope)
      : buildErrorReply('unsupportedVersion');
  } catch {
    return buildErrorReply('invalidMessage');
  }
};

const escapeCodeUnit = (codeUnit: string): string =>
  `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/**
 * Returns JSON in ASCII, whose length is its size in bytes on every transport.
 * A binary property list stores any other string as UTF-16, at twice the size.
 */
export const encodeJson = (value: object): string =>
  JSON.stringify(value).replace(/[^ -~]/g, escapeCodeUnit);

/** Swift's JSON decoder rejects a whole message that has an unpaired surrogate. */
export const removeLoneSurrogates = (text: string): string =>
  text.replace(/[\uD800-\uDFFF]/gu, '');
