/** A keychain over an unencrypted AsyncStorage. */
export function createFakeKeychain(storage) {
  return {
    getSecret: name => storage.getItem(name),
    setSecret: (name, value) => storage.setItem(name, value),
    removeSecret: name => storage.removeItem(name),
  };
}
