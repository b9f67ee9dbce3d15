import { router } from 'expo-router';

const TAB = /^\/(activities|chats|friends)(\?|$)/;

/** Goes back to a tab, since going on to it from another screen would mount a second copy of all the tabs. */
export function openScreen(path: string): void {
  if (TAB.test(path) && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
