import type { LaunchOptions } from '@playwright/test';
import { sync as findOnPath } from 'which';

export const chromiumLaunchOptions: LaunchOptions = {
  executablePath: (process.env.CHROMIUM_PATH as string | undefined) ?? findOnPath('chromium'),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
};
