// The system can start the app with no screen, only to run its background check.
import { backgroundChecks } from '@/data/push/background-checks';
import { PushGateway } from '@/data/push/push-gateway';

backgroundChecks.define(() => PushGateway.checkInBackground());
