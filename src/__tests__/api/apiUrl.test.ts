import { resolveApiUrl } from '@/api/apiUrl';

test.each([undefined, '', 'http://api.cutaway.test'])('a release build refuses the address %p', url => {
  expect(() => resolveApiUrl(url, true)).toThrow('EXPO_PUBLIC_API_URL');
});

test.each([
  ['https://api.cutaway.test', true],
  ['http://api.cutaway.test', false],
])('%s is accepted when isRelease is %p', (url, isRelease) => {
  expect(resolveApiUrl(url, isRelease)).toBe(url);
});
