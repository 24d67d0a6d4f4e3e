import { EventEmitter } from 'node:events';

/**
 * Creates both ends of an in-memory socket: `socket` has the client's interface, and
 * `emitToApp(eventName, payload)` is the server's side, with `handlers` by event name.
 */
export function createFakeSocket({ isReachable, handlers }) {
  const emitter = new EventEmitter();

  const socket = {
    connected: false,
    on: (eventName, handler) => emitter.on(eventName, handler),
    off: (eventName, handler) => emitter.off(eventName, handler),
    emit: (eventName, payload) => Promise.resolve(payload).then(handlers[eventName]),
    connect() {
      Promise.resolve().then(() => {
        socket.connected = isReachable();
        if (socket.connected) {
          emitter.emit('connect');
        } else {
          emitter.emit('connect_error', new Error('websocket error'));
        }
      });
      return socket;
    },
    disconnect(reason = 'io client disconnect') {
      if (socket.connected) {
        socket.connected = false;
        emitter.emit('disconnect', reason);
      }
      return socket;
    },
  };

  function emitToApp(eventName, payload) {
    if (socket.connected) {
      emitter.emit(eventName, payload);
    }
  }

  return { socket, emitToApp };
}
