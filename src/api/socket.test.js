import {EventEmitter} from 'events';
import {subscribeToChanges} from './socket';

beforeEach(() => jest.useFakeTimers());

/** `active` is false after a refusal, and true while Socket.IO itself reconnects. */
function subscribeWithFakeSocket({active = false, ...options} = {}) {
  const socket = Object.assign(new EventEmitter(), {
    active,
    connect: jest.fn(),
    disconnect: jest.fn(),
    off: () => socket.removeAllListeners(),
  });
  const unsubscribe = subscribeToChanges({
    createSocket: (url, {auth}) => Object.assign(socket, {auth}),
    onChange: () => {},
    ...options,
  });
  return {socket, unsubscribe};
}

const buildRefusal = code => Object.assign(new Error(code), {data: {code}});

test('reads the current token for each attempt', () => {
  const getToken = jest.fn().mockReturnValueOnce('old').mockReturnValue('new');
  const {socket} = subscribeWithFakeSocket({getToken});
  const sendAuth = jest.fn();

  socket.auth(sendAuth);
  socket.auth(sendAuth);

  expect(sendAuth.mock.calls).toEqual([[{token: 'old'}], [{token: 'new'}]]);
});

test('reports the code of a refusal', () => {
  const onRefused = jest.fn();
  const {socket} = subscribeWithFakeSocket({onRefused});

  socket.emit('connect_error', buildRefusal('token_expired'));

  expect(onRefused).toHaveBeenCalledWith('token_expired');
});

test('reports retirement as a refusal', () => {
  const onRefused = jest.fn();
  const {socket} = subscribeWithFakeSocket({onRefused});

  socket.emit('retired');

  expect(onRefused).toHaveBeenCalledWith('device_retired');
});

test.each(['connect_error', 'disconnect'])(
  'retries after %s from the server',
  eventName => {
    const {socket} = subscribeWithFakeSocket();

    socket.emit(eventName, buildRefusal('token_expired'));
    jest.runAllTimers();

    expect(socket.connect).toHaveBeenCalledTimes(1);
  },
);

test('leaves a network failure to Socket.IO', () => {
  const {socket} = subscribeWithFakeSocket({active: true});

  socket.emit('connect_error', new Error('websocket error'));

  expect(jest.getTimerCount()).toBe(0);
});

test('does not retry after unsubscribing inside onRefused', () => {
  const {socket, unsubscribe} = subscribeWithFakeSocket({
    onRefused: () => unsubscribe(),
  });

  socket.emit('connect_error', buildRefusal('device_retired'));
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
