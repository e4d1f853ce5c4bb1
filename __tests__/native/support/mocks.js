// What React Native's own mocks do not cover.

jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () =>
    ({ children }) =>
      children
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: jest.requireActual('react-native').FlatList,
}));
jest.mock('expo-video', () => ({
  useVideoPlayer: uri => ({ uri, addListener: () => ({ remove() {} }) }),
  VideoView: 'VideoView',
}));
jest.mock('@/services/platform/device/connect', () => {
  const { phone } = jest.requireActual('./phone');
  return { connectDevice: () => phone.device };
});
