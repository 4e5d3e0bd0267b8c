import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { text } from '@domain/inputs/fields';

const MAX_LENGTH = 500;
const ADDRESS = /^https?:\/\/(\[[\da-f:]+\]|[^\s/?#:@,]+)(:\d+)?(\/[^\s?#]*)?$/i;
const LOCAL_NAME = /^([\w-]+|.+\.local)$/i;
const PRIVATE_IP =
  /^((10|127|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.[\d.]+$|\[(::1\]|f[cde]))/i;
const LOOPBACK = /^((.+\.)?localhost|127\.[\d.]+|0\.0\.0\.0|\[::1?\])$/i;
const ANY_IP = /^([\d.]+|\[.*\])$/;
const TLS_PORT = /^[^/]+:\d*443(\/|$)/;

const hostOf = (address) => address.replace(/^\w+:\/\/|(:\d+)?(\/.*)?$/g, '');

/** Who can open an address: the server's own 'device', its 'network' or 'anyone'. */
export function reachOf(address) {
  const host = hostOf(address);
  if (LOOPBACK.test(host)) return 'device';
  return [LOCAL_NAME, PRIVATE_IP].some((kind) => kind.test(host)) ? 'network' : 'anyone';
}

/** Only a machine on the local network, which seldom has a certificate, is taken to speak HTTP. */
function withScheme(typed) {
  if (typed.includes('://')) return typed.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  const isLocal = reachOf(typed) !== 'anyone';
  return `${isLocal && !TLS_PORT.test(typed) ? 'http' : 'https'}://${typed}`;
}

/** What app.json and app.config.js allow. The system fails the rest as if there were no network. */
function systemAllows(address) {
  if (!address.startsWith('http:') || isRunningInExpoGo()) return true;
  return Platform.OS === 'android'
    ? __DEV__ || Boolean(Constants.expoConfig.extra.androidAllowsHttp)
    : [LOCAL_NAME, ANY_IP].some((kind) => kind.test(hostOf(address)));
}

/** Takes what a person would type or paste, the web app's own link included. */
export const serverAddress = text('Server address', MAX_LENGTH)
  .trim()
  .overwrite((typed) => withScheme(typed).replace(/([^/])(\/app([/?#].*)?|\/+)$/, '$1'))
  .regex(ADDRESS, 'Server address must look like feedback.example.com')
  .refine(systemAllows, 'This app can’t use plain HTTP here. Enter the server’s https:// address.');
