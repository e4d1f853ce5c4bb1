import { renderRouter } from 'expo-router/testing-library';

import { queryClient } from '@/hooks/queryClient';

export { phone } from './phone';

export const PATIENT = { timeout: 60_000 };

export const openAt = initialUrl => renderRouter('./app', { initialUrl });

// Its timers would keep the test's process alive.
afterAll(() => queryClient.clear());
