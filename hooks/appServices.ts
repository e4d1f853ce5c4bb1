import { connectDevice } from '@/services/platform/device/connect';
import { createServices } from '@/services/services';

/** They live as long as the process: Android may rebuild the React tree while a job runs. */
export const services = createServices(connectDevice());

services.device.onUncaught(error => services.errorLog.record(error));
