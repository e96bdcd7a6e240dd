import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Persistence } from '../core/persistence.service';

const METADATA_KEY = 'sync';

// An invalid field falls back to its default and leaves the other fields intact.
const metadataSchema = z.object({
  /** The key that the local records and `cursor` belong to. */
  keyFingerprint: z.string().nullable().catch(null),
  cursor: z.string().nullable().catch(null),
  lastSyncAt: z.string().datetime().nullable().catch(null),
  hasOtherDevices: z.boolean().catch(false),
  /** The user linked by code, so sync needs no cloud account. */
  isLinkedByCode: z.boolean().catch(false),
  /** Local records may be older than the cloud account, and someone else's. */
  hasBeenSignedOut: z.boolean().catch(false),
});

export type SyncMetadata = z.infer<typeof metadataSchema>;
export type SyncMetadataStore = StoreApi<SyncMetadata>;

/** Returns a store that writes each change to device storage. It never holds the key. */
export const loadSyncMetadata = async (
  persistence: Persistence,
): Promise<SyncMetadataStore> => {
  const storedMetadata = await persistence.readValue(
    METADATA_KEY,
    metadataSchema,
  );
  const store = createStore(() => storedMetadata ?? metadataSchema.parse({}));
  store.subscribe(metadata =>
    persistence.writeValues({ [METADATA_KEY]: metadata }),
  );
  return store;
};
