import { createWatchMotionSource } from './createWatchMotionSource';
import { ListenerSet } from './ListenerSet';

const createBatch = overrides => ({
  version: 1,
  type: 'motion',
  captureId: 'a',
  sequence: 0,
  samples: '10,1000,-2000,500,9810',
  ...overrides,
});
const createEnd = reason => ({
  version: 1,
  type: 'end',
  captureId: 'a',
  reason,
});

function receiveMessages(...payloads) {
  const link = Object.assign(new ListenerSet(), { sendMessage: vi.fn() });
  const events = [];
  const unsubscribe = createWatchMotionSource(link).subscribe(event =>
    events.push(event),
  );
  payloads.forEach(link.emit);
  return {
    link,
    events,
    unsubscribe,
    eventTypes: events.map(({ type }) => type),
  };
}

describe('createWatchMotionSource', () => {
  it('converts a batch to seconds, rad/s and m/s²', () => {
    expect(receiveMessages(createBatch()).events).toEqual([
      {
        type: 'samples',
        samples: [
          {
            timeS: 0.01,
            rotationRadPerS: [1, -2, 0.5],
            accelerationMPerS2: 9.81,
          },
        ],
      },
    ]);
  });

  it('drops a repeated batch', () => {
    expect(receiveMessages(createBatch(), createBatch()).events).toHaveLength(
      1,
    );
  });

  it('accepts a batch that arrives out of order', () => {
    expect(
      receiveMessages(createBatch({ sequence: 1 }), createBatch()).events,
    ).toHaveLength(2);
  });

  it.each([
    null,
    createBatch({ version: 2 }),
    createBatch({ samples: '10,1,2' }),
    createBatch({ samples: '10,1,2,NaN,4' }),
  ])('drops the invalid message %j', payload => {
    expect(receiveMessages(payload).events).toEqual([]);
  });

  it('reports a stop between two captures', () => {
    expect(
      receiveMessages(createBatch(), createBatch({ captureId: 'b' }))
        .eventTypes,
    ).toEqual(['samples', 'stopped', 'samples']);
  });

  it('drops a batch of a capture that has ended', () => {
    expect(
      receiveMessages(createEnd('stopped'), createBatch()).eventTypes,
    ).toEqual(['stopped']);
  });

  it('reports a permission that is denied on the watch', () => {
    expect(receiveMessages(createEnd('permission_denied')).eventTypes).toEqual([
      'permission_denied',
    ]);
  });

  it('stops the capture on the watch when unsubscribed', () => {
    const { link, unsubscribe } = receiveMessages(createBatch());

    unsubscribe();

    expect(link.sendMessage).toHaveBeenCalledWith({
      version: 1,
      type: 'stop',
      captureId: 'a',
    });
  });

  it('sends no message before a batch has arrived', () => {
    const { link, unsubscribe } = receiveMessages();

    unsubscribe();

    expect(link.sendMessage).not.toHaveBeenCalled();
  });
});
