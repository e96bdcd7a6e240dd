import { z } from 'zod/v3';
import { CATEGORIES } from './category';

export const MAX_NOTE_LENGTH = 200;

// zod's own `datetime` compiles its pattern again for every value.
const timestampSchema = z
  .string()
  .regex(
    /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/,
  );
const categoriesSchema = z.array(z.enum(CATEGORIES));

const itemSchema = z.object({
  kind: z.literal('item'),
  id: z.string().uuid(),
  name: z.string().min(1),
  normName: z.string().min(1),
  quantity: z.string().optional(),
  emoji: z.string().optional(),
  categories: categoriesSchema,
  catSource: z.enum(['dictionary', 'ai', 'user', 'none']),
  note: z.string().optional(),
  status: z.enum(['open', 'purchased', 'deleted']),
  /** Kept on a deleted item, so that undo can return it to `purchased`. */
  purchasedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deviceId: z.string(),
});

const overrideSchema = z.object({
  kind: z.literal('override'),
  normName: z.string().min(1),
  /** The name as the user typed it, for display in Corrections. */
  name: z.string().min(1),
  categories: categoriesSchema,
  isDeleted: z.boolean(),
  updatedAt: timestampSchema,
  deviceId: z.string(),
});

export type Item = z.infer<typeof itemSchema>;
export type UserOverride = z.infer<typeof overrideSchema>;
export type ListRecord = Item | UserOverride;

/** Keeps unknown fields, so that data from a newer app version survives an edit. */
export const listRecordSchema: z.ZodType<ListRecord> = z.discriminatedUnion(
  'kind',
  [itemSchema.passthrough(), overrideSchema.passthrough()],
);

/** Returns the identity of `record` on this device. */
export const getRecordKey = (record: ListRecord): string =>
  record.kind === 'item' ? `item:${record.id}` : `override:${record.normName}`;

export const isRecordDeleted = (record: ListRecord): boolean =>
  record.kind === 'item' ? record.status === 'deleted' : record.isDeleted;
