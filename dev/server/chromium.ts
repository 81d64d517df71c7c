import {existsSync} from 'node:fs';
import path from 'node:path';
import type {LaunchOptions} from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions(): LaunchOptions {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      );
  const executablePath = candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--disable-background-networking'],
  };
}
