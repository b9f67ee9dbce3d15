export const help = {
  title: 'Help',
  summary: 'Privacy, and meeting safely',
  emergency: 'If you are in danger, call the emergency services first. Moderators are not on call.',
  topics: { privacy: 'Who can find you', meeting: 'Meeting a stranger', trouble: 'If somebody troubles you' },
  tips: {
    blurred:
      'Your exact position stays on your phone. Drivers see only a rough distance, never less than {{km}} ({{mi}}).',
    hidden: 'You start hidden. “Who can find me” in Settings changes that, and keeps places such as home private.',
    pins: 'An activity’s pin is exact. Drivers who see you among those going know where you will be, even if you are hidden.',
    inPublic: 'Meet where there is light and company, such as the diner. Put the pin there, not on your truck.',
    tell: 'Tell somebody where you are going, and keep your own way back.',
    keep: 'Keep your load, your route and your fuel card to yourself. Send no money.',
    choose: 'When you host, “Ask to join” lets you choose who comes, and strangers do not see your name.',
    report:
      'Press and hold a message to report it. Profiles and activities have Report too. Nobody is told who reported them.',
    block: 'Block a driver from their profile. You then vanish from each other everywhere.',
  },
  pages: { supportPage: 'Contact and support', privacyPage: 'Privacy policy', termsPage: 'Terms of use' },
} as const;
