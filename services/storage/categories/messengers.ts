/** Each messenger's package names, and the names of the folders that it makes, in lower case. */
const MESSENGERS: Record<string, { packages: string[]; folders: string[] }> = {
  WhatsApp: {
    packages: ['com.whatsapp'],
    folders: ['whatsapp', 'whatsapp images', 'whatsapp video', 'whatsapp documents'],
  },
  'WhatsApp Business': { packages: ['com.whatsapp.w4b'], folders: ['whatsapp business'] },
  Telegram: {
    packages: [
      'org.telegram.messenger',
      'org.telegram.messenger.web',
      'org.telegram.messenger.beta',
      'org.thunderdog.challegram',
      'org.telegram.plus',
    ],
    folders: ['telegram', 'telegram x', 'telegram images', 'telegram video'],
  },
  Signal: { packages: ['org.thoughtcrime.securesms', 'im.molly.app'], folders: ['signal'] },
  Messenger: { packages: ['com.facebook.orca', 'com.facebook.mlite'], folders: ['messenger'] },
  Viber: { packages: ['com.viber.voip'], folders: ['viber'] },
  WeChat: { packages: ['com.tencent.mm'], folders: ['wechat', 'weixin', 'micromsg'] },
  QQ: {
    packages: ['com.tencent.mobileqq'],
    folders: ['qq', 'mobileqq', 'qq_images', 'qqfile_recv'],
  },
  LINE: { packages: ['jp.naver.line.android'], folders: ['line', 'line_movie'] },
  KakaoTalk: { packages: ['com.kakao.talk'], folders: ['kakaotalk', 'kakaotalkdownload'] },
  Zalo: { packages: ['com.zing.zalo'], folders: ['zalo'] },
  imo: { packages: ['com.imo.android.imoim'], folders: ['imo'] },
  Snapchat: { packages: ['com.snapchat.android'], folders: ['snapchat'] },
  Threema: { packages: ['ch.threema.app', 'ch.threema.app.libre'], folders: ['threema'] },
  Discord: { packages: ['com.discord'], folders: ['discord'] },
};

function namesBy(key: 'packages' | 'folders'): Map<string, string> {
  return new Map(
    Object.entries(MESSENGERS).flatMap(([name, entry]) =>
      entry[key].map(known => [known, name] as const)
    )
  );
}

export const MESSENGERS_BY_PACKAGE = namesBy('packages');
export const MESSENGERS_BY_FOLDER = namesBy('folders');
export const MESSENGER_NAMES = new Set(Object.keys(MESSENGERS));
