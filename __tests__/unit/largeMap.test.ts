import { LargeMap } from '@/services/platform/steps/largeMap';

test('it holds what a Map would, before and after its first part is full', () => {
  const keys = Array.from({ length: 6000 }, (_, i) => `/storage/${i}/é.jpg`);
  const map = new LargeMap();
  keys.forEach(key => map.set(key, 'old'));
  keys.forEach((key, i) => map.set(key, i));
  expect(keys.map(key => map.get(key))).toEqual([...keys.keys()]);
  expect([map.has(keys[5999]), map.has(''), map.get('/storage/6000/é.jpg')]).toEqual([
    true,
    false,
    undefined,
  ]);
});
