/** The authenticated sockets of this instance, as `{ socket, signInId }` connections grouped by user. */
export function createSocketRegistry() {
  const connectionsByUserId = new Map();
  return {
    addSocket(socket, { id: userId, signInId }) {
      const connection = { socket, signInId };
      const connections = connectionsByUserId.get(userId) ?? new Set();
      connectionsByUserId.set(userId, connections.add(connection));
      socket.once('close', () => {
        connections.delete(connection);
        if (connections.size === 0) connectionsByUserId.delete(userId);
      });
    },

    /** Without `userId`, lists the connections of every user; without `signInId`, those of every sign-in. */
    listConnections({ userId, signInId } = {}) {
      const groups = userId ? [connectionsByUserId.get(userId) ?? []] : [...connectionsByUserId.values()];
      return groups
        .flatMap((connections) => [...connections])
        .filter((connection) => !signInId || connection.signInId === signInId);
    },
  };
}
