/** A PushSender that records each push in `messages`, then passes it to `nextSender`. */
export function createRecordingPushSender(nextSender) {
  const messages = [];
  return {
    messages,
    async send(token, title, body, data) {
      messages.push({ token, title, body, data, sentAt: new Date() });
      await nextSender.send(token, title, body, data);
    },
  };
}
