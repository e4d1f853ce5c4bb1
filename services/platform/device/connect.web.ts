// A browser has no Android, so it gets the simulated one.
export { connectDevice } from '@/simulator/browser/connect';
