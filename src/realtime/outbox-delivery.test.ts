import fc from 'fast-check';

import { buildErrorBody } from '@/testing/builders';
import { buildAck, startOutboxDevice, STORAGE_WRITE_DURATION_MS } from '@/testing/outbox-device';

/** A phone and a server that, like the real one, stores each `clientId` once. */
class Simulation {
  readonly queuedTexts: string[] = [];
  readonly textsByClientId = new Map<string, string>();
  device = startOutboxDevice();
  private messageCount = 0;

  queueMessage() {
    const text = `message ${(this.messageCount += 1)}`;
    void this.device.queueMessage(text).then(() => this.queuedTexts.push(text));
  }

  acceptConnection() {
    const { socket } = this.device;
    if (socket.sentFrames.length === 0) socket.acceptConnection();
  }

  deliverMessage() {
    const frame = this.commitMessage();
    if (frame) this.device.socket.emitFrame(buildAck(frame.clientId));
  }

  dropAck() {
    this.commitMessage();
  }

  dropMessage() {
    this.takeMessage();
  }

  refuseTemporarily() {
    const clientId = this.takeMessage()?.clientId;
    this.device.socket.emitFrame({ type: 'error', clientId, error: buildErrorBody('service_unavailable') });
  }

  closeConnection() {
    this.device.socket.closeConnection();
  }

  restartApp() {
    this.device.killProcess();
    this.device = startOutboxDevice(this.device.disk);
  }

  finishWrite() {
    return jest.advanceTimersByTimeAsync(STORAGE_WRITE_DURATION_MS);
  }

  runNextTimer() {
    return jest.advanceTimersToNextTimerAsync();
  }

  private takeMessage() {
    const { socket } = this.device;
    const [frame] = socket.listSentMessages();
    socket.sentFrames = socket.sentFrames.filter((sent) => sent !== frame);
    return frame;
  }

  private commitMessage() {
    const frame = this.takeMessage();
    if (frame) this.textsByClientId.set(frame.clientId, frame.text);
    return frame;
  }
}

const healthySteps = ['acceptConnection', 'deliverMessage', 'finishWrite', 'runNextTimer'] as const;
const faultSteps = ['dropAck', 'dropMessage', 'refuseTemporarily', 'closeConnection', 'restartApp'] as const;
const allSteps = ['queueMessage', 'queueMessage', ...healthySteps, ...healthySteps, ...faultSteps] as const;
const MAX_STEP_COUNT = 60;

async function runSteps(simulation: Simulation, steps: readonly (typeof allSteps)[number][]) {
  for (const step of steps) {
    await simulation[step]();
    await new Promise(setImmediate);
  }
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('delivers every message once and in order despite dropped acks, disconnects and restarts', async () => {
  const scenarios = fc.array(fc.constantFrom(...allSteps), { maxLength: MAX_STEP_COUNT, size: 'max' });

  const property = fc.asyncProperty(scenarios, async (steps) => {
    const simulation = new Simulation();
    await runSteps(simulation, steps);

    const recoveryRoundCount = steps.filter((step) => step === 'queueMessage').length * 2 + 4;
    await runSteps(simulation, Array.from({ length: recoveryRoundCount }, () => healthySteps).flat());
    simulation.device.killProcess();

    expect([...simulation.textsByClientId.values()]).toEqual(simulation.queuedTexts);
    expect(simulation.device.outbox.store.getState().entries).toEqual([]);
  });

  await fc.assert(property, { seed: 20270301, numRuns: 100 });
});
