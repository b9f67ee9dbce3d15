import { denverDinner } from '../../../testing/activities';
import { fakeServer } from '../../../testing/fake-server';
import { signIn } from '../../../testing/session';

const NOTICE = { id: 'n', revision: 0, read: false, count: 1, activityId: denverDinner.id };

async function heldAfter(...notices) {
  fakeServer.replica.activities = { [denverDinner.id]: { ...denverDinner, joined: true } };
  const { replica } = await signIn();
  fakeServer.online = false;
  for (const notice of notices) fakeServer.push('notice:new', { ...NOTICE, ...notice });
  return replica.state.getState().held;
}

test.each([{ kind: 'guest_removed' }, { kind: 'activity_cancelled', activityRemoved: true }])(
  'the push %j erases the activity, though the signal then goes',
  async (notice) => {
    const { notices, activities } = await heldAfter(notice);
    expect([notices, activities]).toEqual([[{ ...NOTICE, ...notice }], {}]);
  },
);

test.each([
  [1, 2],
  [2, 1],
])('of revisions %i and %i of a notice, the higher stands', async (...revisions) => {
  const { notices, activities } = await heldAfter(
    ...revisions.map((revision) => ({ kind: 'activity_joined', revision })),
  );
  expect([notices, Object.keys(activities)]).toMatchObject([[{ revision: 2 }], [denverDinner.id]]);
});
