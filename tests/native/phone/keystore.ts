import { Rejection, type FakePlugin } from './plugin';

interface Item {
  data: string;
  access: number;
  sync: boolean;
  /** Its Keystore key no longer opens it, nor encrypts anything else. */
  isDamaged?: boolean;
}

/** The Keychain or the Keystore, behind @aparajita/capacitor-secure-storage. */
export class Keystore {
  readonly items = new Map<string, Item>();

  damage() {
    for (const item of this.items.values()) item.isDamaged = true;
  }

  private open(key: string, exception: string) {
    const item = this.items.get(key);
    if (item?.isDamaged) throw new Rejection(`An OS error occurred (${exception})`, 'osError');
    return item;
  }

  private keys(prefix: string) {
    return [...this.items.keys()].filter((key) => key.startsWith(prefix));
  }

  readonly plugin: FakePlugin = {
    setSynchronizeKeychain: () => undefined,
    internalGetItem: ({ prefixedKey }) => ({
      data: this.open(prefixedKey, 'AEADBadTagException')?.data ?? null,
    }),
    internalSetItem: ({ prefixedKey, data, access, sync }) => {
      this.open(prefixedKey, 'InvalidKeyException');
      this.items.set(prefixedKey, { data, access, sync });
    },
    internalRemoveItem: ({ prefixedKey }) => ({ success: this.items.delete(prefixedKey) }),
    internalGetPrefixedKeys: ({ prefix }) => ({ keys: this.keys(prefix) }),
    internalClearItemsWithPrefix: ({ prefix }) =>
      this.keys(prefix).forEach((key) => this.items.delete(key)),
  };
}
