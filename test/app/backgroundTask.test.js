// The background task through the libraries' own JavaScript, with their native side stood in for.

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const [SUCCESS, FAILED] = [1, 2];
const [RESTRICTED, AVAILABLE] = [1, 2];

let backgroundTask;
let phone;

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

/** As on a phone, native calls are answered later, in the order that they were made. */
function standInPhone() {
  const core = require('expo-modules-core');
  const listen = jest.spyOn(core.LegacyEventEmitter.prototype, 'addListener');
  const state = { status: AVAILABLE, task: null, log: [], refuses: false };
  let unanswered = 0;

  const native =
    (answer) =>
    async (...args) => {
      unanswered += 1;
      await nextTurn();
      unanswered -= 1;
      return answer(...args);
    };

  function setTask(task) {
    if (state.refuses) throw new Error('refused');
    state.task = task;
    state.log.push(task ? 'registered' : 'unregistered');
  }

  const modules = {
    ExpoBackgroundTask: {
      getStatusAsync: native(() => state.status),
      registerTaskAsync: native((name, options) => setTask({ name, options })),
      unregisterTaskAsync: native(() => setTask(null)),
    },
    ExpoTaskManager: {
      isTaskRegisteredAsync: native((name) => state.task?.name === name),
      notifyTaskFinishedAsync: native((_, { result }) => state.log.push(result)),
    },
  };
  const { requireNativeModule } = core;
  core.requireNativeModule = (name) => Object.assign(requireNativeModule(name), modules[name]);

  state.wake = async () => {
    await listen.mock.lastCall[1]({ executionInfo: { taskName: state.task.name } });
    do await nextTurn();
    while (unanswered);
  };
  return state;
}

beforeEach(() => {
  jest.resetModules();
  phone = standInPhone();
  ({ backgroundTask } = require('../../src/services/device/backgroundTask'));
});

async function register(work = async () => {}) {
  backgroundTask.define(work);
  await backgroundTask.setWanted(true);
}

test('asks for a wake-up every 15 minutes', async () => {
  await register();
  expect(phone.task.options).toEqual({ minimumInterval: 15 });
});

test('reports how the work ended, and stays registered', async () => {
  await register(jest.fn().mockRejectedValueOnce(new Error('unreachable')));
  await phone.wake();
  await phone.wake();
  expect(phone.log).toEqual(['registered', FAILED, SUCCESS]);
});

test('a repeated call changes nothing', async () => {
  backgroundTask.define(async () => {});
  for (const wanted of [false, true, true, false, false]) await backgroundTask.setWanted(wanted);
  expect(phone.log).toEqual(['registered', 'unregistered']);
});

test.each([true, false])('%s wins over the opposite call that is under way', async (wanted) => {
  await register();
  await backgroundTask.setWanted(wanted);
  const opposite = backgroundTask.setWanted(!wanted);
  await nextTurn();
  await Promise.all([opposite, backgroundTask.setWanted(wanted)]);
  expect(Boolean(phone.task)).toBe(wanted);
});

test('a task that empties the queue is unregistered only after it has reported', async () => {
  await register(() => backgroundTask.setWanted(false));
  await phone.wake();
  expect(phone.log).toEqual(['registered', SUCCESS, 'unregistered']);
});

test('a queue that empties and fills during a run keeps the task', async () => {
  await register(async () => {
    await backgroundTask.setWanted(false);
    await backgroundTask.setWanted(true);
  });
  await phone.wake();
  expect(phone.log).toEqual(['registered', SUCCESS]);
});

test('a run that fails before the app has read its queue keeps the task', async () => {
  phone.task = { name: 'send-queue' };
  backgroundTask.define(() => Promise.reject(new Error('storage')));
  await phone.wake();
  expect(phone.log).toEqual([FAILED]);
});

test('a refusal reaches the caller and does not block the next call', async () => {
  phone.refuses = true;
  await expect(register()).rejects.toThrow('refused');
  phone.refuses = false;
  await backgroundTask.setWanted(true);
  expect(phone.log).toEqual(['registered']);
});

test('a task that could not be unregistered tries again after its next run', async () => {
  await register(() => backgroundTask.setWanted(false));
  phone.refuses = true;
  await phone.wake();
  phone.refuses = false;
  await phone.wake();
  expect(phone.log).toEqual(['registered', SUCCESS, SUCCESS, 'unregistered']);
});

test('a restricted device is no failure', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  phone.status = RESTRICTED;
  await register();
  await backgroundTask.setWanted(false);
  expect(phone.log).toEqual([]);
});
