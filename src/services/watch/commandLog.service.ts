import { z } from 'zod/v3';
import type { Persistence } from '../core/persistence.service';
import {
  additionSummarySchema,
  MAX_ACKNOWLEDGED_COMMANDS,
} from './watchProtocol';

const COMMAND_LOG_KEY = 'watchCommands';
const MAX_LOGGED_COMMANDS = 500;

const loggedCommandSchema = z.object({
  id: z.string(),
  issuedAt: z.number(),
  /** The item of a `check`. */
  itemId: z.string().optional(),
  /** The `updatedAt` that a `check` gave its item, if it changed the item. */
  resultUpdatedAt: z.number().optional(),
  /** The result of an `add`. */
  summary: additionSummarySchema.optional(),
});

export type LoggedCommand = z.infer<typeof loggedCommandSchema>;

/** The most recent commands from the watch that this phone has applied. */
export interface CommandLog {
  getEntries(): readonly LoggedCommand[];
  /** Call in the same tick as the command's changes, so that one write stores both. */
  appendEntry(entry: LoggedCommand): void;
  /** Acknowledges `commandId` once earlier writes are stored. Rejects if a write fails. */
  acknowledgeCommand(commandId: string): Promise<void>;
  getAcknowledgedIds(): string[];
}

export const loadCommandLog = async (
  persistence: Persistence,
): Promise<CommandLog> => {
  let entries =
    (await persistence.readValue(
      COMMAND_LOG_KEY,
      z.array(loggedCommandSchema),
    )) ?? [];
  let acknowledgedIds = entries
    .slice(-MAX_ACKNOWLEDGED_COMMANDS)
    .map(entry => entry.id);

  return {
    getEntries: () => entries,
    appendEntry: entry => {
      entries = [...entries, entry].slice(-MAX_LOGGED_COMMANDS);
      persistence.writeValues({ [COMMAND_LOG_KEY]: entries });
    },
    acknowledgeCommand: async commandId => {
      await persistence.flushWrites();
      acknowledgedIds = [
        ...acknowledgedIds.filter(id => id !== commandId),
        commandId,
      ].slice(-MAX_ACKNOWLEDGED_COMMANDS);
    },
    getAcknowledgedIds: () => acknowledgedIds,
  };
};
