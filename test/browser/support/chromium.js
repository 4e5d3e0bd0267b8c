import { chromium } from 'playwright-core';
import which from 'which';

// Chromium would otherwise call its maker's services at every start.
const QUIET = ['--disable-gpu', '--disable-quic', '--disable-background-networking'];

/** The browser named by CHROMIUM (a command or a path), by default `chromium` on PATH. */
export const launchChromium = async () =>
  chromium.launch({ executablePath: await which(process.env.CHROMIUM ?? 'chromium'), args: QUIET });
