import * as Keychain from 'react-native-keychain';

const INSTALL_MARKER_KEY = 'isInstalled';

/** The iOS keychain outlives the app, whereas `markerStorage` does not. */
async function removeSecretsAfterReinstall(markerStorage) {
  if (await markerStorage.getItem(INSTALL_MARKER_KEY)) {
    return;
  }
  for (const service of await Keychain.getAllGenericPasswordServices()) {
    await Keychain.resetGenericPassword({service});
  }
  await markerStorage.setItem(INSTALL_MARKER_KEY, 'true');
}

/** @returns {import('@providers/adapters').Keychain} */
export function createKeychain(markerStorage) {
  const initialization = removeSecretsAfterReinstall(markerStorage);

  async function getSecret(service) {
    await initialization;
    const credentials = await Keychain.getGenericPassword({service});
    return credentials ? credentials.password : null;
  }

  async function setSecret(service, value) {
    await initialization;
    await Keychain.setGenericPassword(service, value, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  }

  async function removeSecret(service) {
    await Keychain.resetGenericPassword({service});
  }

  return {getSecret, setSecret, removeSecret};
}
