import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../services/key-value-storage';

export const deviceStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),

  /**
   * On iOS a rejected value stays in AsyncStorage's memory, and the next successful write stores it.
   * Writing the previous value back corrects the memory even if that write is rejected too.
   */
  async setItem(key, value) {
    const previousValue = await AsyncStorage.getItem(key);
    try {
      await AsyncStorage.setItem(key, value);
    } catch (error) {
      const restoring =
        previousValue === null
          ? AsyncStorage.removeItem(key)
          : AsyncStorage.setItem(key, previousValue);
      await restoring.catch(console.warn);
      throw error;
    }
  },
};
