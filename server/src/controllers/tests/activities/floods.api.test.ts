import { expect, test } from 'vitest';
import { draft, drivers, publish } from '../../../../testing/activities';
import { testServer } from '../../../../testing/harness';

const server = testServer({ limited: true });

async function expectRefusalWithin100(step) {
  let [done, answer] = [0, await step(0)];
  while (answer.status === 200 && ++done < 100) answer = await step(done);
  expect([answer.status, done >= 50]).toEqual([429, true]);
}

test('joining and leaving over and over is refused, but leaving never is', async () => {
  const [host, guest] = await drivers(server, 2);
  const [kept, { path }] = [await publish(host), await publish(host)];
  await guest.post(`${kept.path}/join`);
  await expectRefusalWithin100(() => guest.post(`${path}/leave`).then(() => guest.post(`${path}/join`)));
  expect((await guest.post(`${kept.path}/leave`)).body.joined).toBe(false);
});

test('editing, or publishing and cancelling, over and over is refused, but cancelling never is', async () => {
  const host = await server.driver();
  const { path } = await publish(host);
  await expectRefusalWithin100((turn) => host.patch(path, { title: `Coffee ${turn}` }));
  await expectRefusalWithin100(async () => {
    const answer = await host.post('/activities', draft());
    return answer.status === 200 ? host.post(`/activities/${answer.body.id}/cancel`) : answer;
  });
  expect((await host.post(`${path}/cancel`)).body.state).toBe('cancelled');
});
