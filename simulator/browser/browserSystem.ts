import { ActivityResult } from '@/modules/storage-bridge/src/settingsPages';
import type { PermissionAnswer } from '@/services/platform/device/natives';
import { nameOf } from '@/services/platform/device/paths';

import type { Disk } from '../disk';
import type { SystemUi } from '../simulatedAndroid';
import { pickInDialog } from './pickInDialog';
import { askInDialog } from './systemDialog';

const ACCESS_KEY = 'simulator:access';
const BACK = { resultCode: ActivityResult.cancelled };

function remember(answer: PermissionAnswer): PermissionAnswer {
  localStorage.setItem(ACCESS_KEY, answer);
  return answer;
}

/** Android's prompts as browser dialogs. As on a phone, a grant outlives the app's process. */
export function createBrowserSystem(disk: Disk, clearCaches: () => void): SystemUi {
  const inform = (title: string): Promise<typeof BACK> =>
    askInDialog(title, [{ label: 'Back to the app', value: BACK }]);

  return {
    get granted() {
      return localStorage.getItem(ACCESS_KEY) === 'granted';
    },

    async startActivity(action, params) {
      if (action.endsWith('VIEW')) {
        return inform(`A viewer opens ${nameOf(decodeURIComponent(params?.data ?? ''))}`);
      }
      if (action.endsWith('STORAGE_SETTINGS')) return inform("Android's storage settings open");
      if (action.endsWith('PACKAGE_STORAGE')) return inform("Android's list of apps by size opens");
      if (action.endsWith('CLEAR_APP_CACHE')) {
        const resultCode = await askInDialog('Clear temporary app files?', [
          { label: 'Clear', value: ActivityResult.ok },
          { label: 'Close', value: ActivityResult.cancelled },
        ]);
        if (resultCode === ActivityResult.ok) clearCaches();
        return { resultCode };
      }
      const answer = await askInDialog<PermissionAnswer | null>(
        'Allow access to manage all files?',
        [
          { label: 'Allow', value: 'granted' },
          { label: "Don't allow", value: 'denied' },
          { label: 'Back to the app', value: null },
        ]
      );
      if (answer) remember(answer);
      return BACK;
    },

    async promptForReadWrite() {
      if (localStorage.getItem(ACCESS_KEY) === 'never_ask_again') return 'never_ask_again';
      return remember(
        await askInDialog<PermissionAnswer>('Allow access to photos, media and files?', [
          { label: 'Allow', value: 'granted' },
          { label: "Deny and don't ask again", value: 'never_ask_again' },
          { label: 'Deny', value: 'denied' },
        ])
      );
    },

    shareText: async text => void (await inform(`Share with an app: ${text}`)),

    pickFile: () => pickInDialog(disk),

    async pickDate() {
      const field = Object.assign(document.createElement('input'), {
        type: 'date',
        ariaLabel: 'Date',
      });
      field.style.cssText = 'box-sizing:border-box;width:100%;min-height:48px;font:inherit';
      const choices = [
        { label: 'OK', value: true },
        { label: 'Close', value: false },
      ];
      const isChosen = await askInDialog('Choose a date', choices, field);
      return isChosen && field.value ? new Date(`${field.value}T12:00`).getTime() : null;
    },
  };
}
