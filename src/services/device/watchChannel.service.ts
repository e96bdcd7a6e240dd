import type { Spec } from '../../specs/NativeWatchChannel';
import type { WatchChannel } from '../watch/watchChannel';

export const createWatchChannel = (nativeChannel: Spec): WatchChannel => ({
  getDeliveries: () => nativeChannel.getDeliveries(),
  subscribe: listener => {
    const subscription = nativeChannel.onDelivery(() => listener());
    return () => subscription.remove();
  },
  sendReply: (deliveryId, json) => nativeChannel.sendReply(deliveryId, json),
  finishDelivery: deliveryId => nativeChannel.finishDelivery(deliveryId),
  publishSnapshot: json => nativeChannel.publishSnapshot(json),
});
