const inAMinute = () => ({ at: Date.now() + 60_000, title: 'Rest is over', body: 'Next: Squat' });

function freshLaunch() {
  jest.resetModules();
  return { ...require('./rest-alert'), phone: require('expo-notifications').phone };
}

test('the first rest asks for permission, although Android calls it denied', async () => {
  const { setRestAlert, phone } = freshLaunch();
  await setRestAlert(inAMinute());
  expect([phone.prompts, phone.pending.size]).toEqual([1, 1]);
});

test('a refusal is not met with another prompt at the next set', async () => {
  const { setRestAlert, phone } = freshLaunch();
  phone.answer = false;
  await setRestAlert(inAMinute());
  await setRestAlert(inAMinute());
  expect([phone.prompts, phone.pending.size]).toEqual([1, 0]);
});

test('rest that is skipped while the prompt is up leaves no alert', async () => {
  const { setRestAlert, phone } = freshLaunch();
  phone.answer = new Promise((allow) => setTimeout(allow, 20, true));
  await Promise.all([setRestAlert(inAMinute()), setRestAlert(null)]);
  expect(phone.pending.size).toBe(0);
});
