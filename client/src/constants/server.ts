export const SERVER_URL: string = process.env.EXPO_PUBLIC_API_URL ?? '';

if (!__DEV__ && !SERVER_URL.startsWith('https://')) {
  throw new Error('A release build needs an https address in EXPO_PUBLIC_API_URL');
}
