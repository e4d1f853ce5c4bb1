import { chromium, type Browser, type LaunchOptions } from 'playwright-core';

import { programPath } from './programs';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function chromiumOptions(): LaunchOptions {
  return { executablePath: programPath('chromium'), args: ['--disable-quic'] };
}

export function launchChromium(headless = true): Promise<Browser> {
  return chromium.launch({ ...chromiumOptions(), headless });
}
