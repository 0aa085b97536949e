import { button, expect, signUp, test, untilKeptOffline } from '../support';
import { logSet, startEmptyWorkout } from '../support/workout';

const WEIGHTS = [160, 170, 180];

test('check 6: a session logged offline is on the server one sync after reconnecting', async ({
  page,
  context,
  server,
}) => {
  const account = await signUp(page, server.url);
  await untilKeptOffline(page);
  await context.setOffline(true);

  await startEmptyWorkout(page, 'Squat');
  for (const [index, weight] of WEIGHTS.entries()) {
    if (index > 0) await button(page, 'Add set').click();
    await logSet(page, `Squat set ${index + 1}`, { weight, reps: 3, rpe: 8.5 });
  }
  await button(page, 'Finish').click();
  await button(page, 'Done').waitFor();
  expect(await account.rowsOf('LoggedSet')).toEqual([]);

  const carriesFinish = page.waitForResponse(
    (reply) => reply.ok() && !!reply.request().postData()?.includes('"finished"'),
  );
  await context.setOffline(false);
  await carriesFinish;

  const sets = await account.rowsOf('LoggedSet');
  expect(sets.sort((a, b) => Number(a.order) - Number(b.order))).toMatchObject(
    WEIGHTS.map((weight) => ({ weight, reps: 3, rpe: 8.5, rir: 1.5, status: 'done' })),
  );
  expect(await account.rowsOf('Session')).toMatchObject([{ state: 'finished' }]);
});
