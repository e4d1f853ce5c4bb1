import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import * as fileSystem from 'expo-file-system/legacy';
import { startActivityAsync } from 'expo-intent-launcher';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { PermissionsAndroid, Platform, Share } from 'react-native';

import { settingsPages, storageBridge } from '@/modules/storage-bridge/src';

import { createDevice } from './createDevice';
import { expoPrivateFiles } from './expoPrivateFiles';
import type { Device } from './gateway';
import { fileUriOf } from './paths';
import { watchUncaught } from './uncaught';

const READ_WRITE = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
] as const;

/** The phone. A browser gets connect.web.ts instead, so no simulator code reaches Android. */
export function connectDevice(): Device {
  return createDevice({
    apiLevel: Number(Platform.Version),
    appVersion: Constants.expoConfig?.version ?? '',
    androidVersion: Platform.OS === 'android' ? Platform.constants.Release : '',
    engine: storageBridge,
    glue: storageBridge,
    settingsPages,
    fileSystem,
    store: AsyncStorage,
    privateFiles: expoPrivateFiles,
    startActivity: startActivityAsync,
    getDocumentAsync,
    // getRandomBytes stops at 1,024 bytes and may use Math.random in development.
    getRandomValues,
    pictureUri: async path => fileUriOf(path),
    playerUri: async path => fileUriOf(path),
    setAwake: (tag, awake) => (awake ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag)),
    shareText: async message => void (await Share.share({ message })),
    onUncaught: watchUncaught,

    pickDate: () =>
      new Promise((resolve, reject) =>
        DateTimePickerAndroid.open({
          value: new Date(),
          onValueChange: (_event, date) => resolve(date.getTime()),
          onDismiss: () => resolve(null),
          onError: reject,
        })
      ),

    async hasReadWrite() {
      const held = await Promise.all(READ_WRITE.map(name => PermissionsAndroid.check(name)));
      return held.every(Boolean);
    },

    async requestReadWrite() {
      const answers = await PermissionsAndroid.requestMultiple([...READ_WRITE]);
      return (
        READ_WRITE.map(name => answers[name]).find(answer => answer !== 'granted') ?? 'granted'
      );
    },
  });
}
