import { chromium } from 'playwright-core';
import which from 'which';

// Chromium would otherwise call its maker's services at every start.
const QUIET = ['--disable-gpu', '--disable-quic', '--disable-background-networking'];

/** Leads to this machine, but like a computer on the local network is not trusted over plain HTTP. */
export const LAN_HOST = 'office-pc.test';
const ARGS = [...QUIET, `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`];

/** The browser named by CHROMIUM (a command or a path), by default `chromium` on PATH. */
export const launchChromium = async () =>
  chromium.launch({ executablePath: await which(process.env.CHROMIUM ?? 'chromium'), args: ARGS });
