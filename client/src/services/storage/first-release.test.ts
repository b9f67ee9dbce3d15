import { testDevice } from '../../../testing/device';
import { fakeServer, refusal } from '../../../testing/fake-server';
import { launch } from '../../../testing/session';

/** A browser's storage as version 0.1 left it, with its server out of reach. */
const RELEASED = require('../../../testing/release-storage.json');
const HOME = { lat: 41.618, lng: -90.781 };

function upgradedPhone() {
  const device = testDevice({ at: HOME });
  for (const [key, value] of Object.entries(RELEASED))
    if (key.startsWith('vault.')) device.secrets[key.slice('vault.'.length)] = value;
    else device.stored[key] = value;
  return device;
}

beforeEach(() => jest.useFakeTimers());

test('all that version 0.1 stored opens without a signal, at the first launch and the next', async () => {
  fakeServer.online = false;
  const device = upgradedPhone();
  for (let launches = 0; launches < 2; launches++) {
    const { replica, outbox, chatDrafts, composer, safeguards, sensor } = await launch(device);
    const { me, activities, chats, transcripts } = replica.state.getState().held;
    expect([me.displayName, Object.values(activities)[0].title]).toEqual(['Rosa', 'Brats on the grill']);
    const { id } = chats.conversations.find(({ title }) => title === 'Hank');
    expect(transcripts[id].messages).toMatchObject([{ body: 'Row F' }]);
    expect(outbox.state.getState().unsent).toMatchObject([{ conversationId: id, body: 'Meet at 5' }]);
    expect(chatDrafts.getState()).toEqual({ [id]: 'Bring a ch' });
    expect(composer.drafts.getState().draft).toMatchObject({ title: 'Coffee break', category: 'coffee' });
    expect(await safeguards.read()).toMatchObject({ wideBlur: true, places: [{ name: 'Home' }] });
    expect(await sensor.read('fresh')).toBe('private');
    await jest.advanceTimersByTimeAsync(1000);
  }
});

test('with a signal, it hands its settings and safeguards to the account, and asks about its unanswered draft', async () => {
  fakeServer.online = false;
  const { replica, reporter, composer } = await launch(upgradedPhone());
  const { me } = replica.state.getState().held;
  fakeServer.replica.me = me;
  fakeServer.answers.getPublication = refusal('not_found');
  fakeServer.answers.updateMe = ({ body: { privatePlaceAdded } }) => {
    const { revision, hasPrivatePlaces } = fakeServer.replica.me;
    return (fakeServer.replica.me = {
      ...me,
      revision: revision + 1,
      hasPrivatePlaces: hasPrivatePlaces || !!privatePlaceAdded,
    });
  };
  fakeServer.setOnline(true);
  const stop = reporter.run();
  await jest.advanceTimersByTimeAsync(5000);
  stop();
  const told = fakeServer.requestsTo('updateMe').map(({ body }) => body);
  expect([told.length, Object.assign({}, ...told)]).toEqual([
    4,
    { units: 'mi', notifications: { friends: false }, wideBlur: true, privatePlaceAdded: true },
  ]);
  const { clientId } = composer.drafts.getState().draft;
  expect(fakeServer.requestsTo('getPublication', 'publishActivity', 'reportLocation')).toMatchObject([
    { params: { clientId } },
  ]);
});
