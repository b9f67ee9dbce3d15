import { Share } from 'react-native';

export const SHARES_BY: 'sheet' | 'copy' = 'sheet';

/** Resolves to whether the text was handed over. */
export async function shareText(message: string): Promise<boolean> {
  await Share.share({ message });
  return true;
}
