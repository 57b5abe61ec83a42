import { randomUUID } from 'node:crypto';
import { createApi } from '../../src/lib/api/api';
import { createCover, type Cover } from '../../src/lib/cover/cover';
import { displayedCover, type DisplayedCover } from '../../src/lib/cover/displayed';
import type { KeyValueStore } from '../../src/lib/cover/ports';
import { createServerClock, type ServerClock } from '../../src/lib/cover/server-clock';
import { phoneStorage } from '../support/phone-storage';
import type { Exchange, Network, Weather } from './network';

export interface Surroundings {
  serverUrl: string;
  network: Network;
  trueNow(): number;
  heard(phone: Phone, reply: Exchange): void;
  /** Called whenever the screen would be drawn again. */
  drew(phone: Phone): void;
}

/** The app's real cover logic and API client, on storage, clocks and a network that misbehave. */
export class Phone {
  cover!: Cover;
  clock!: ServerClock;
  weather: Weather = {};
  /** False from the owner setting the clock until the app has been able to learn the difference. */
  clockKnown = false;
  /** The app dies when it has made this many more writes. */
  writesToLive = Infinity;
  wasFull = false;
  readonly queueStorage = phoneStorage();
  readonly secureStorage = phoneStorage();
  private life = { alive: false };

  constructor(
    private readonly around: Surroundings,
    public token: string | null,
    public skewMs: number,
  ) {}

  get alive(): boolean {
    return this.life.alive;
  }

  /** Leaves the app closed until it is next launched. */
  close(): void {
    this.life.alive = false;
  }

  /** Kills the app if it is running, and starts it. */
  async launch(): Promise<void> {
    this.close();
    this.writesToLive = Infinity;
    const life = (this.life = { alive: true });
    const ifAlive = <Result>(act: () => Promise<Result>): Promise<Result> =>
      life.alive ? act() : Promise.reject(new Error('The app is dead'));
    const write = (act: () => Promise<void>): Promise<void> =>
      ifAlive(() => {
        if (--this.writesToLive <= 0) life.alive = false;
        return act();
      });
    const mortal = (storage: KeyValueStore): KeyValueStore => ({
      ...storage,
      set: (key, value) => write(() => storage.set(key, value)),
      remove: (key) => write(() => storage.remove(key)),
    });

    const queueStore = mortal(this.queueStorage);
    const secureStore = mortal(this.secureStorage);
    const { serverUrl, network, trueNow } = this.around;
    // The monotonic clock is the real one, so a jump in time is the phone asleep.
    const device = { wallMs: () => trueNow() + this.skewMs, monotonicMs: () => performance.now() };
    const clock = (this.clock = createServerClock(device, queueStore, secureStore));
    const api = createApi({
      serverUrl,
      clock,
      tokens: { idToken: () => network.refreshToken(this.weather).then(() => this.token) },
      onUnauthorized: () => undefined,
      transport: (request) =>
        ifAlive(() =>
          network.carry(
            request,
            this.weather,
            (reply) => life.alive && this.around.heard(this, reply),
          ),
        ),
    });
    const cover = (this.cover = createCover({
      api,
      clock,
      queueStore,
      secureStore,
      newId: randomUUID,
    }));
    cover.subscribe(() => life.alive && this.around.drew(this));
    await cover.start(Promise.resolve(this.token !== null));
    void cover.sync();
  }

  /** What the vehicle's switch shows, or null while Home is not on screen. */
  switchOf(vehicleId: string): DisplayedCover | null {
    const state = this.cover.getState();
    const vehicle = state.home?.vehicles.find(({ id }) => id === vehicleId);
    return vehicle && state.phase === 'signed_in'
      ? displayedCover(state, vehicle, this.clock.now())
      : null;
  }
}
