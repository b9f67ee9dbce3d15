export { setStringAsync as shareText } from 'expo-clipboard';

export const SHARES_BY = 'copy';
