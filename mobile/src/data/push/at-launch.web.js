// A tap that opens the app is reported as the page loads, before any screen is there to listen.
import { listenForTaps } from '@/data/push/device-notifications.web';

listenForTaps();
