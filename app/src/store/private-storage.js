// An account's data on the device: in AsyncStorage, encrypted with its own key from the keychain.
import { gcm } from '@noble/ciphers/aes.js';
import { bytesToHex, hexToBytes, managedNonce, randomBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Buffer } from 'buffer';
import { keychain } from '@device/keychain';

const prefixOf = accountId => `private.1.${accountId}.`;
const keyNameOf = accountId => `storage-key.${accountId}`;

async function removeItemsOf(accountId) {
  const names = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(names.filter(name => name.startsWith(prefixOf(accountId))));
}

async function createKey(accountId) {
  // Whatever an earlier key sealed can never be read again.
  await removeItemsOf(accountId);
  const key = bytesToHex(randomBytes(32));
  await keychain.write(keyNameOf(accountId), key);
  return key;
}

export async function openPrivateStorage(accountId) {
  const key = hexToBytes((await keychain.read(keyNameOf(accountId))) ?? (await createKey(accountId)));
  const cipher = () => managedNonce(gcm)(key);
  const prefix = prefixOf(accountId);
  let wiped = false;

  return {
    async getItem(name) {
      const sealed = await AsyncStorage.getItem(prefix + name);
      return sealed && Buffer.from(cipher().decrypt(hexToBytes(sealed))).toString();
    },
    async setItem(name, text) {
      if (!wiped) await AsyncStorage.setItem(prefix + name, bytesToHex(cipher().encrypt(utf8ToBytes(text))));
    },
    removeItem: name => AsyncStorage.removeItem(prefix + name),
    async wipe() {
      wiped = true;
      await keychain.remove(keyNameOf(accountId));
      await removeItemsOf(accountId);
    },
  };
}
