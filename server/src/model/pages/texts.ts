import {
  CLOSED_CHAT_DAYS,
  DISTANCE_FLOOR_KM,
  ERASURE_DAYS,
  HOUR,
  LOCATION_LIFETIME,
  MINUTE,
  REPORT_INTERVAL,
  SESSION_IDLE_DAYS,
  SIGN_IN_MINUTES,
  SQUARE_KM,
} from '@tds/contract';

const TERMS = `
Truck Driver Social helps truck drivers meet on the road. The operator, named below, runs this service. By using it you
agree to these terms. You must be an adult.

# What is not allowed
There is no tolerance for objectionable content or abusive behaviour. Do not:

- threaten, harass or follow anybody, or try to work out where they are
- post hate, sexual content, spam, scams or anything unlawful
- pretend to be somebody else, or publish their personal details
- get round a block or a suspension with another account

# Your content
What you write and upload stays yours. You let the operator store it and show it to the drivers that you share it with.
Moderators can remove content and suspend accounts that break these terms. If you think that they were wrong, write to the
operator.

# Your safety
Never use the app while driving. Nobody checks who a driver is, and activities are run by their hosts, not by the operator.
Maps and runs are approximate, and not for navigation. The app cannot call emergency services.

# The service
The service is offered as it is, and may change or stop. You can delete your account at any time. Nothing here takes away
rights that the law gives you.`;

const AFTER_DELETION = `
- At once, you are signed out everywhere. Your email address, profile, photo, location, runs, links and friendships are
  erased, and your activities are cancelled.
- After ${ERASURE_DAYS} days, your messages, your activities, your name in others' blocks and closed chats, and the
  reports by or about you are erased.
- The account's random id and the dates of its deletion are kept. If you were suspended or blocked, scrambled codes made
  from what you signed in with are kept too, so that a new account does not get round that.
- The operator's backups can hold your data for up to 30 days in all. What other drivers wrote in their own group chats stays.`;

const PRIVACY = `
The operator, named below, holds your data in order to run this service. The app has no advertising and no tracking.

# Your location
Your exact position never leaves your phone, unless you publish an activity on it.
While the app is open, the phone sends the centre of the
${SQUARE_KM.usual * 1000} m square that you are in, at most every ${REPORT_INTERVAL / MINUTE} minutes. With wide blur, the square is
${SQUARE_KM.wide} km. The server keeps the latest square and, under "Only at this stop", the square of that stop.
It erases both when the phone has sent none for ${LOCATION_LIFETIME / HOUR} hours.

You are hidden until you choose otherwise. If you are visible, other drivers get a rounded distance, never under
${DISTANCE_FLOOR_KM} km. Somebody determined could still work out your square. Inside a private place, your phone sends
nothing. The server knows that you have private places, but not where they are.

# Your runs
A run that you plan is rounded to about 10 km on your phone. No other driver or moderator learns of it. It is erased a day
after it ends, with its notices and waiting mails. Backups and logs hold neither runs nor locations.

# What else the server holds

- Your email address, a scrambled code made from your Apple or Google id if you use one, your profile and your settings.
- Your friends, requests, blocks, reports, activities, links and notices.
- Your messages. They are encrypted on their way, but not end to end, so the operator could read them.
- Who called whom and when, for 30 days. Calls are encrypted and never recorded.
- Your sign-ins. Each ends after ${SESSION_IDLE_DAYS} days without use.

The server also sees your network address, your searches and the areas of the map that you look at.

# What others see

- Drivers who can find you see your name, photo, bio, interests and truck type.
- An activity's pin is exact. Its host chooses who sees the activity and the host's name. If you join, the other
  participants know that you plan to be there, even while you are hidden.
- Moderators can open profiles, and see reports with the text, messages or photo reported. They see no location.
- On a phone, Google draws the map, and sees your network address and the areas shown. Apple or Google knows if you sign
  in through them.

# Mail
Besides sign-in mails, you are mailed about changes to your activities and about what you have missed. Those mails hold no
place and no message. Turn them off in Settings, or from any one of them.

# If you delete your account
${AFTER_DELETION}

To see or correct your data, write to the operator.`;

const SUPPORT = `
If you are in danger, call the emergency services. The app cannot.

# Somebody is bothering you
Open their profile and choose Block or Report. They are not told who reported them. If the chat has disappeared, open
Settings, then Help, then "Report a chat that has closed", within ${CLOSED_CHAT_DAYS} days.

# Meeting somebody new
Meet where it is lit and busy, not in a cab. Tell somebody where you are going, and leave whenever you like.

# You cannot sign in
The link and the code in the mail work once, for ${SIGN_IN_MINUTES} minutes. Look in your spam folder, or ask for a new mail.

# You have lost your phone
Sign in on another device, and choose "Sign out other devices" in Settings.

# Anything else
Write to the operator, named below. Do so too if your account is suspended and you think that is wrong.`;

const DELETION = `
Open Settings in the app, choose "Delete account", and type DELETE. This cannot be undone.

You do not need the phone app: choose "Open the app" below, and sign in with your email address. If you cannot sign in,
write to the operator, named below.

# What happens
${AFTER_DELETION}`;

/** Each page's title and built-in text, by the name in its path. */
export const PAGES = {
  terms: { title: 'Terms of use', text: TERMS },
  privacy: { title: 'Privacy', text: PRIVACY },
  support: { title: 'Support', text: SUPPORT },
  'delete-account': { title: 'Delete your account', text: DELETION },
};
export type PageName = keyof typeof PAGES;
