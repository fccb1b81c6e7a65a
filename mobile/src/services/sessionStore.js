import { createStore } from '../utils/createStore';

const TOKEN_KEY = 'session-token';
const ROLE_KEY = 'session-role';

/**
 * Holds the sign-in. The state is `{ role, endCode }`: `role` is set while signed in, and `endCode` is
 * the error code with which the server ended the last sign-in. `clearUserData` erases all else about the user.
 */
export function createSessionStore({ secureStore, storage, clearUserData }) {
  const { getState, setState, subscribe } = createStore({});
  let token = null;

  async function endSession(endCode) {
    token = null;
    setState({ endCode });
    await Promise.all([clearUserData(), secureStore.deleteItemAsync(TOKEN_KEY)]);
  }

  async function restoreSession() {
    // A read can throw, as when the keystore entry can no longer be decrypted.
    const [storedToken, role] = await Promise.all([
      secureStore.getItemAsync(TOKEN_KEY),
      storage.getItem(ROLE_KEY),
    ]).catch(() => []);
    // On iOS the token survives a reinstall; the role does not.
    if (!storedToken || !role) return endSession();
    token = storedToken;
    setState({ role });
  }

  async function startSession(newToken, role) {
    await Promise.all([secureStore.setItemAsync(TOKEN_KEY, newToken), storage.setItem(ROLE_KEY, role)]);
    token = newToken;
    setState({ role });
  }

  return { getState, subscribe, getToken: () => token, restoreSession, startSession, endSession };
}
