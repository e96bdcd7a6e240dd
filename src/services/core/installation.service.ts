import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';
import type { Persistence } from './persistence.service';

const INSTALLATION_KEY = 'installation';
const STORAGE_SCHEMA_VERSION = 1;

const installationSchema = z.object({
  schemaVersion: z.number(),
  // The version must be readable even if a later version changes the other fields.
  deviceId: z.string().optional().catch(undefined),
});

/** Returns this installation's device id, creating it on first launch. */
export const loadDeviceId = async (
  persistence: Persistence,
): Promise<string> => {
  const installation = await persistence.readValue(
    INSTALLATION_KEY,
    installationSchema,
  );
  if (installation && installation.schemaVersion > STORAGE_SCHEMA_VERSION) {
    throw new Error(
      `Stored schemaVersion=${installation.schemaVersion} is newer than the supported version ${STORAGE_SCHEMA_VERSION}`,
    );
  }
  if (installation?.deviceId) {
    return installation.deviceId;
  }
  const deviceId = createUuid();
  persistence.writeValues({
    [INSTALLATION_KEY]: { schemaVersion: STORAGE_SCHEMA_VERSION, deviceId },
  });
  return deviceId;
};
