import {requireHttpsUrl} from './buildSettings';

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'rejects the API URL %j',
  url => {
    expect(() => requireHttpsUrl(url)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('removes whitespace and a trailing slash', () => {
  expect(requireHttpsUrl(' https://api.example.com/v1/ ')).toBe('https://api.example.com/v1');
});
