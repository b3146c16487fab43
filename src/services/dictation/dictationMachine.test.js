import * as fc from 'fast-check';

import { createDictationService } from './dictationService';
import { getTranscriptText } from './transcript';
import { allowWarnings } from '../../../testing/warnings';

const START = { type: 'start' };
const END = { type: 'end' };
const STOP = 'stop';
const createPartial = (transcript) => ({ type: 'result', transcript, isFinal: false });
const createFinal = (transcript) => ({ type: 'result', transcript, isFinal: true });
const createError = (code) => ({ type: 'error', code });

function createHarness({ isOnline = true, modelStatus = 'absent', ...recognizerOverrides } = {}) {
  const listeners = new Set();
  const speechRecognizer = {
    isAvailable: () => true,
    requestPermission: async () => true,
    getModelStatus: async () => modelStatus,
    startRecognition: jest.fn(),
    stopRecognition: jest.fn(),
    abortRecognition: jest.fn(),
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    ...recognizerOverrides,
  };
  const device = { isOnline: async () => isOnline };
  const getCurrentTime = () => new Date();
  const settings = { allowsOnlineSpeech: false };
  const settingsService = {
    getSettings: async () => settings,
    updateSettings: jest.fn(async (changes) => Object.assign(settings, changes)),
  };
  const requestConsent = jest.fn(async () => true);
  const machine = createDictationService({
    settingsService,
    speechRecognizer,
    device,
    getCurrentTime,
  }).createMachine({ locale: 'id-ID', requestConsent });

  /** A step is a recognizer event, STOP or a delay in milliseconds. Returns the resulting state. */
  function runSteps(steps) {
    for (const step of steps) {
      if (step === STOP) {
        machine.stopListening();
      } else if (typeof step === 'number') {
        jest.advanceTimersByTime(step);
      } else {
        listeners.forEach((listener) => listener(step));
      }
    }
    return { ...machine.getState(), text: getTranscriptText(machine.getState()) };
  }

  return { machine, speechRecognizer, settingsService, requestConsent, listeners, runSteps };
}

async function startHarness(options) {
  const harness = createHarness(options);
  await harness.machine.startListening();
  return harness;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [
    'Android 12 ends after each segment, sometimes twice',
    [
      START,
      createPartial('one'),
      createFinal('one'),
      END,
      END,
      300,
      START,
      createPartial('two'),
      STOP,
      createFinal('two'),
      END,
    ],
    'one two',
    2,
  ],
  [
    'Android 13 sends a final per segment',
    [START, createFinal('one'), 4000, createPartial(' two'), createFinal(' two'), STOP, END],
    'one two',
    1,
  ],
  [
    'Android sends `client` and no final after a stop',
    [START, createPartial('team meeting'), STOP, createError('client'), END],
    'team meeting',
    1,
  ],
  [
    'iOS 17 sends cumulative partials and one final after a stop',
    [START, createPartial('roll'), createPartial('roll call'), STOP, createFinal('roll call'), END],
    'roll call',
    1,
  ],
  [
    'iOS 17 server recognition ends after a minute without a final',
    [
      START,
      50_000,
      createPartial('first minute'),
      10_000,
      END,
      300,
      START,
      createPartial('second'),
      STOP,
      createFinal('second'),
      END,
    ],
    'first minute second',
    2,
  ],
  [
    'iOS 18 sends a final per segment and empty results',
    [
      START,
      createFinal('yes'),
      createPartial(' yes'),
      createPartial(''),
      STOP,
      createFinal(''),
      END,
    ],
    'yes yes',
    1,
  ],
  [
    'iOS 16 restarts its partial text after a pause',
    [START, createPartial('Budget approved'), 2000, createPartial('Next'), STOP, END],
    'Budget approved Next',
    1,
  ],
  ['no `end` follows a stop', [START, createPartial('kept'), STOP, 2000], 'kept', 1],
  ['a stop falls between two runs', [START, createFinal('kept'), END, STOP, 1000], 'kept', 1],
])('%s', async (_, steps, text, expectedStartCount) => {
  const { runSteps, speechRecognizer } = await startHarness();

  expect(runSteps(steps)).toMatchObject({ text, status: 'idle', stopReason: 'user' });
  expect(speechRecognizer.startRecognition).toHaveBeenCalledTimes(expectedStartCount);
});

test('listening restarts after `no-speech` until 60 seconds of silence', async () => {
  const { runSteps, speechRecognizer } = await startHarness();
  const silentRun = [START, 4700, createError('no-speech'), END, 300];

  expect(runSteps(Array(11).fill(silentRun).flat()).status).toBe('listening');
  expect(speechRecognizer.startRecognition).toHaveBeenCalledTimes(12);
  expect(runSteps([5000, END])).toMatchObject({
    status: 'idle',
    stopReason: 'silence',
    elapsedMs: 60_000,
  });
});

test('continuous speech stops after 10 minutes', async () => {
  const { runSteps } = await startHarness();

  expect(
    runSteps(
      Array(19)
        .fill([30_000, createFinal('word')])
        .flat(),
    ).status,
  ).toBe('listening');
  const state = runSteps([30_000, END]);

  expect(state).toMatchObject({ status: 'idle', stopReason: 'maxDuration', elapsedMs: 600_000 });
  expect(state.text.split(' ')).toHaveLength(19);
});

test.each([
  ['network', true, 'network'],
  ['audio-capture', false, 'network'],
  ['service-not-allowed', false, 'network'],
  ['service-not-allowed', true, 'unavailable'],
  ['audio-capture', true, 'interrupted'],
  ['interrupted', true, 'interrupted'],
  ['not-allowed', true, 'permissionDenied'],
  ['language-not-supported', true, 'languageUnsupported'],
])(
  'error %s with isOnline %s stops as %s and keeps the text',
  async (code, isOnline, stopReason) => {
    const { runSteps } = await startHarness({ isOnline });

    const state = runSteps([createFinal('one'), createPartial('two'), createError(code)]);

    expect(state).toMatchObject({ status: 'idle', stopReason, text: 'one two' });
  },
);

test('a busy recognizer is retried three times', async () => {
  const { runSteps, speechRecognizer } = await startHarness();

  expect(
    runSteps(
      Array(6)
        .fill([createError('busy'), END, 300])
        .flat(),
    ).stopReason,
  ).toBe('interrupted');
  expect(speechRecognizer.startRecognition).toHaveBeenCalledTimes(4);
});

test.each([
  ['permissionDenied', { requestPermission: async () => false }],
  ['unavailable', { isAvailable: () => false }],
  ['unavailable', { isAvailable: () => false, isOnline: false }],
])('the recognizer is not started when the outcome is %s', async (stopReason, overrides) => {
  const { machine, speechRecognizer } = await startHarness(overrides);

  expect(machine.getState()).toMatchObject({ status: 'idle', stopReason });
  expect(speechRecognizer.startRecognition).not.toHaveBeenCalled();
});

test('an installed model is used, and a second recording appends', async () => {
  const { machine, runSteps, speechRecognizer } = await startHarness({
    modelStatus: 'installed',
  });
  runSteps([createPartial('one'), createError('interrupted')]);

  await machine.startListening();

  expect(runSteps([createFinal('two')]).text).toBe('one two');
  expect(speechRecognizer.startRecognition).toHaveBeenLastCalledWith({
    locale: 'id-ID',
    isOnDevice: true,
  });
});

describe('consent to online recognition', () => {
  test.each(['absent', 'unknown'])(
    'with model status %s, a refusal starts nothing',
    async (modelStatus) => {
      const { machine, speechRecognizer, settingsService, requestConsent } = createHarness({
        modelStatus,
      });
      requestConsent.mockResolvedValue(false);

      await machine.startListening();

      expect(machine.getState()).toMatchObject({ status: 'idle', stopReason: 'consentDeclined' });
      expect(speechRecognizer.startRecognition).not.toHaveBeenCalled();
      expect(settingsService.updateSettings).not.toHaveBeenCalled();
    },
  );

  test('is requested once, and again after it is withdrawn', async () => {
    const { machine, settingsService, requestConsent } = await startHarness();
    machine.interruptListening();
    await machine.startListening();
    machine.interruptListening();
    expect(requestConsent).toHaveBeenCalledTimes(1);

    await settingsService.updateSettings({ allowsOnlineSpeech: false });
    await machine.startListening();

    expect(requestConsent).toHaveBeenCalledTimes(2);
  });

  test('applies to the recording even if it cannot be stored', async () => {
    allowWarnings(/disk is full/);
    const { machine, settingsService } = createHarness();
    settingsService.updateSettings.mockRejectedValue(new Error('database or disk is full'));

    await machine.startListening();

    expect(machine.getState().status).toBe('listening');
  });

  test('is not requested for an installed model, which never falls back to a server', async () => {
    const { runSteps, speechRecognizer, requestConsent } = await startHarness({
      modelStatus: 'installed',
    });

    expect(runSteps([createError('service-not-allowed'), END, 5000]).stopReason).toBe(
      'unavailable',
    );
    expect(speechRecognizer.startRecognition).toHaveBeenCalledTimes(1);
    expect(requestConsent).not.toHaveBeenCalled();
  });
});

test.each([
  [true, 'unavailable'],
  [false, 'network'],
])(
  'an unknown model is tried before the server, whose failure with isOnline %s is %s',
  async (isOnline, expectedReason) => {
    const { runSteps, speechRecognizer } = await startHarness({ modelStatus: 'unknown', isOnline });
    const failedRun = [createError('service-not-allowed'), END, 300];

    expect(runSteps(failedRun).status).toBe('listening');
    expect(runSteps(failedRun).stopReason).toBe(expectedReason);
    expect(
      speechRecognizer.startRecognition.mock.calls.map(([{ isOnDevice }]) => isOnDevice),
    ).toEqual([true, false]);
  },
);

test('closing during the permission request never opens the microphone', async () => {
  const { machine, speechRecognizer } = createHarness();

  const start = machine.startListening();
  machine.interruptListening();
  await start;

  expect(speechRecognizer.startRecognition).not.toHaveBeenCalled();
});

test('no sequence of events loses committed text or keeps the microphone', async () => {
  const anyStep = fc.constantFrom(
    ...[START, END, STOP, 100, 3000, 61_000],
    ...[createPartial('a'), createPartial(''), createFinal('b'), createFinal('')],
    ...['no-speech', 'busy', 'client', 'network'].map(createError),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 30 }), async (steps) => {
      const { machine, runSteps, speechRecognizer, listeners } = await startHarness();
      let state = runSteps([]);
      for (const step of steps) {
        const previousFinalText = state.finalText;
        state = runSteps([step]);
        expect(state.finalText.startsWith(previousFinalText)).toBe(true);
      }

      machine.interruptListening();

      expect(machine.getState()).toMatchObject({ status: 'idle', finalText: state.text });
      expect(speechRecognizer.abortRecognition).toHaveBeenCalledTimes(1);
      expect([listeners.size, jest.getTimerCount()]).toEqual([0, 0]);
    }),
    { seed: 3, numRuns: 300 },
  );
});
