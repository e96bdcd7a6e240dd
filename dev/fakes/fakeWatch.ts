import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreCategory } from '../../src/domain/category';
import type { Clock } from '../../src/services/core/appServices';
import type { Position } from '../../src/services/places/places.types';
import {
  WATCH_PROTOCOL_VERSION as version,
  watchReplySchema,
  watchSnapshotSchema,
  type AdditionSummary,
  type WatchCommand,
  type WatchItem,
  type WatchMessage,
  type WatchReply,
  type WatchSnapshot,
  type WatchStore,
} from '../../src/services/watch/watchProtocol';
import type { FakeWatchChannel } from './fakeWatchChannel';

export type FakeWatchScreen =
  | { name: 'home' }
  | { name: 'locating' }
  | {
      name: 'picker';
      reason: 'noStore' | 'lookupFailed' | 'phoneUnreachable' | 'requested';
    }
  /** `store` is null for a category that the user picked. */
  | { name: 'list'; category: StoreCategory; store: WatchStore | null };

export interface FakeWatchState {
  screen: FakeWatchScreen;
  isPhoneReachable: boolean;
  snapshot: WatchSnapshot | null;
  /** Commands that the phone has not acknowledged, oldest first. */
  queue: WatchCommand[];
  /** The stores of the last detection, nearest first. */
  nearbyStores: WatchStore[];
  isRough: boolean;
  /** The result of the last dictation, or `queued` if the phone was out of reach. */
  lastAddition: AdditionSummary | 'queued' | null;

  /** Does what the watch app does when it becomes active. */
  refreshList(): Promise<void>;
  detectStores(position: Position): Promise<void>;
  chooseStore(store: WatchStore): void;
  chooseCategory(category: StoreCategory): void;
  showPicker(): void;
  showHome(): void;
  setItemChecked(item: WatchItem, isChecked: boolean): Promise<void>;
  dictateText(text: string): Promise<void>;
  setPhoneReachable(isPhoneReachable: boolean): Promise<void>;
}

export type FakeWatch = StoreApi<FakeWatchState>;

/** Returns the items of `category` with the queued checks applied. Each call returns a new array. */
export const getWatchRows = (
  { snapshot, queue }: Pick<FakeWatchState, 'snapshot' | 'queue'>,
  category: StoreCategory,
): WatchItem[] => {
  const queuedChecks = new Map(
    queue
      .filter(command => command.kind === 'check')
      .map(command => [command.itemId, command.isChecked]),
  );
  return (snapshot?.items ?? [])
    .filter(item => item.categories.includes(category))
    .map(item => ({
      ...item,
      isChecked: queuedChecks.get(item.id) ?? item.isChecked,
    }));
};

/** Creates a watch without a view that follows the rules in docs/watch-protocol.md. */
export const createFakeWatch = (
  channel: FakeWatchChannel,
  clock: Clock,
): FakeWatch => {
  const parseSnapshot = (json: string): WatchSnapshot =>
    watchSnapshotSchema.parse(JSON.parse(json));

  return createStore<FakeWatchState>((set, get) => {
    const removeCommands = (ids: string[]): void =>
      set({ queue: get().queue.filter(({ id }) => !ids.includes(id)) });

    const acceptSnapshot = (
      snapshot: WatchSnapshot,
      isForced = false,
    ): void => {
      if (isForced || snapshot.revision > (get().snapshot?.revision ?? -1)) {
        set({ snapshot });
        removeCommands(snapshot.acknowledgedCommandIds);
      }
    };

    /** Returns undefined if the phone is out of reach. */
    const sendMessage = async (
      message: WatchMessage,
    ): Promise<WatchReply | undefined> => {
      if (!get().isPhoneReachable) {
        return undefined;
      }
      const json = await channel.sendMessage(JSON.stringify(message));
      const reply = watchReplySchema.parse(JSON.parse(json));
      if (reply.kind !== 'error') {
        acceptSnapshot(reply.snapshot, message.kind === 'refresh');
      }
      return reply;
    };

    const sendCommand = async (
      command: WatchCommand,
    ): Promise<WatchReply | undefined> => {
      const reply = await sendMessage(command);
      if (
        reply &&
        (reply.kind !== 'error' || reply.reason === 'invalidMessage')
      ) {
        removeCommands([command.id]);
      }
      return reply;
    };

    const issueCommand = (
      command: WatchCommand,
    ): Promise<WatchReply | undefined> => {
      set({ queue: [...get().queue, command] });
      return sendCommand(command);
    };

    const buildEnvelope = () =>
      ({ version, id: createUuid(), issuedAt: clock.getTime() }) as const;

    channel.subscribeToSnapshots(json => {
      if (get().isPhoneReachable) {
        acceptSnapshot(parseSnapshot(json));
      }
    });

    return {
      screen: { name: 'home' },
      isPhoneReachable: true,
      snapshot: channel.snapshotJson
        ? parseSnapshot(channel.snapshotJson)
        : null,
      queue: [],
      nearbyStores: [],
      isRough: false,
      lastAddition: null,

      refreshList: async () => {
        for (const command of get().queue) {
          await sendCommand(command);
        }
        await sendMessage({ version, kind: 'refresh' });
      },

      detectStores: async position => {
        const screen: FakeWatchScreen = { name: 'locating' };
        set({ screen, nearbyStores: [], isRough: false });
        const reply = await sendMessage({
          version,
          kind: 'detect',
          ...position,
        });
        // A late result never replaces a choice that the user has made.
        if (get().screen !== screen) {
          return;
        }
        if (reply?.kind !== 'detection') {
          const reason = reply ? 'lookupFailed' : 'phoneUnreachable';
          set({ screen: { name: 'picker', reason } });
          return;
        }
        set({ nearbyStores: reply.stores, isRough: reply.isRough });
        if (reply.outcome === 'found') {
          get().chooseStore(reply.stores[0]);
        } else {
          set({ screen: { name: 'picker', reason: reply.outcome } });
        }
      },

      chooseStore: store =>
        set({ screen: { name: 'list', category: store.category, store } }),
      chooseCategory: category =>
        set({ screen: { name: 'list', category, store: null } }),
      showPicker: () =>
        set({ screen: { name: 'picker', reason: 'requested' } }),
      showHome: () => set({ screen: { name: 'home' } }),

      setItemChecked: async (item, isChecked) => {
        await issueCommand({
          ...buildEnvelope(),
          kind: 'check',
          itemId: item.id,
          itemUpdatedAt: item.updatedAt,
          isChecked,
        });
      },

      dictateText: async text => {
        set({ lastAddition: null });
        const reply = await issueCommand({
          ...buildEnvelope(),
          kind: 'add',
          text,
        });
        set({ lastAddition: reply?.kind === 'addition' ? reply : 'queued' });
      },

      setPhoneReachable: async isPhoneReachable => {
        set({ isPhoneReachable });
        if (isPhoneReachable) {
          // As on a device, both transports deliver the queued commands.
          get().queue.forEach(command =>
            channel.enqueueCommand(JSON.stringify(command)),
          );
          await get().refreshList();
        }
      },
    };
  });
};
