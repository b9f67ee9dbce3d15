import { activityStateAt, MINUTE, type Activity } from '@tds/contract';
import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { i18next } from '@/locales';
import { REMINDER_MIN } from '@/utils/activity-event';
import type { Stop } from '../device/device';
import type { Session } from '../session/session';

const { t } = i18next;

const CHANNEL = 'reminders';

/** The phone has one list of reminders, whoever is signed in. */
const turns = new Mutex();

/** A reminder is a courtesy: where the system refuses one, the app goes on without it. */
function inTurn(work: () => Promise<void>): void {
  turns.runExclusive(work).catch(() => {});
}

/** When to remind by the phone's own clock, which may be wrong. Undefined if there is nothing to remind of. */
function dueAt({ clock, device }: Session, activity: Activity): number | undefined {
  const wait = Date.parse(activity.startAt) - REMINDER_MIN * MINUTE - clock.now();
  const wanted = activity.joined && activityStateAt(activity, clock.now()) === 'scheduled' && wait > 0;
  return wanted ? device.now() + wait : undefined;
}

/** A closed app may be out of date, so a reminder names no time and no place. */
async function match(session: Session): Promise<void> {
  const { held, asOf } = session.replica.state.getState();
  if (!held || asOf === null || !(await Notifications.getPermissionsAsync()).granted) return;
  const wanted = Object.values(held.activities).flatMap((activity) => {
    const [{ id, revision, title }, date] = [activity, dueAt(session, activity)];
    return date ? { id, title, date, identifier: `${id} ${revision} ${Math.round(date / MINUTE)}` } : [];
  });
  const set = (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  for (const identifier of set)
    if (!wanted.some((one) => one.identifier === identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  for (const { id, title, date, identifier } of wanted.filter((one) => !set.includes(one.identifier)))
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title: t('notices.reminder', { title }), body: t('notices.reminderBody'), sound: true, data: { id } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
}

/** iOS lets an app ask once, and Android twice. */
async function askPermission(): Promise<void> {
  // Android shows no prompt until there is a channel.
  const channel = { name: t('notices.reminders'), importance: Notifications.AndroidImportance.HIGH };
  await Notifications.setNotificationChannelAsync(CHANNEL, channel);
  // Not by `status`, which on Android is "denied" before the first prompt.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

/** Keeps the phone's reminders in step with the driver's activities. They are local: no push token is asked for. */
export function keepReminders(session: Session, onTapped: (activityId: string) => void): Stop {
  const { replica, intents, device } = session;
  const update = (): void => inTurn(() => match(session));
  const ask = (): void => void askPermission().then(update, update);

  function follow(response: Notifications.NotificationResponse | null): void {
    const id = response?.notification.request.content.data?.id;
    if (typeof id !== 'string') return;
    Notifications.clearLastNotificationResponse();
    onTapped(id);
  }

  const shown = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };
  Notifications.setNotificationHandler({ handleNotification: async () => shown });
  const taps = Notifications.addNotificationResponseReceivedListener(follow);
  follow(Notifications.getLastNotificationResponse());
  update();
  const stops = [
    () => taps.remove(),
    replica.state.subscribe(({ held }, before) => held?.activities !== before.held?.activities && update()),
    device.onForeground(update),
    intents.onOutcome('join', ({ done }) => done && ask()),
    intents.onOutcome(
      'publish',
      (outcome) => outcome.done && outcome.answer && dueAt(session, outcome.answer) && ask(),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}

export function dropReminders(): void {
  inTurn(Notifications.cancelAllScheduledNotificationsAsync);
  inTurn(Notifications.dismissAllNotificationsAsync);
}
