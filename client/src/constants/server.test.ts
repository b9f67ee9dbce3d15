function load(address, development) {
  jest.resetModules();
  jest.replaceProperty(globalThis, '__DEV__', development);
  process.env.EXPO_PUBLIC_API_URL = address;
  return require('./server').SERVER_URL;
}

afterEach(() => jest.restoreAllMocks());

test.each(['http://drivers.example', ''])('a release build refuses the address "%s"', (address) => {
  expect(() => load(address, false)).toThrow('https');
});

test('a release build takes https, and a development build takes http too', () => {
  expect(load('https://drivers.example', false)).toBe('https://drivers.example');
  expect(load('http://192.168.1.20:8080', true)).toBe('http://192.168.1.20:8080');
});
