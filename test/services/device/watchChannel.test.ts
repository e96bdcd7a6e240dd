import { createFakeWatchChannel } from '../../../dev/fakes/fakeWatchChannel';
import { createWatchChannel } from '../../../src/services/device/watchChannel.service';

const createDevice = () => {
  const transport = createFakeWatchChannel();
  const channel = createWatchChannel({
    ...transport,
    onDelivery: jest.fn().mockImplementation(listener => ({
      remove: transport.subscribe(listener),
    })),
  });
  return { transport, channel };
};

test('a reply reaches the sender of a live message', async () => {
  const { transport, channel } = createDevice();
  const reply = transport.sendMessage('"request"');
  const [{ deliveryId }] = await channel.getDeliveries();

  channel.sendReply(deliveryId, '"reply"');

  expect(await reply).toBe('"reply"');
});

test('deliveries are reported until the listener unsubscribes', () => {
  const { transport, channel } = createDevice();
  const listener = jest.fn();
  const unsubscribe = channel.subscribe(listener);

  transport.enqueueCommand('"first"');
  unsubscribe();
  transport.enqueueCommand('"second"');

  expect(listener).toHaveBeenCalledTimes(1);
});
