import { writeFile } from 'node:fs/promises';
import { devices, expect } from '@playwright/test';
import { succeeded } from '../support/client';
import { activate, addVehicle, end } from '../support/trips';
import { test, useAnimations } from './fixtures';
import { translate } from './phone';
import { onePageShows } from './walk/checks';
import { endPause, startTour } from './walk/elsewhere';
import { stepsFor } from './walk/steps';
import { walkerOn } from './walk/walker';

// WALK_STEPS=5000 npx playwright test walk.spec. A failure names its seed, to give as WALK_SEED.
const STEPS = Number(process.env.WALK_STEPS ?? 200);
const FIRST_SEED = Number(process.env.WALK_SEED ?? 1);
/** Each stretch has a new rider and a seed of its own, so one that fails is quick to replay. */
const STRETCH = 100;

useAnimations();
test.use({
  sandboxName: 'walk',
  permissions: ['camera', 'clipboard-read', 'clipboard-write'],
});
test.afterEach(({ sandbox }) => endPause(sandbox));

test.describe(() => {
  // In turn, since each worker starts a sandbox.
  test.describe.configure({ mode: 'default' });

  test('the walk can get past a black photo and through a renewal', async ({
    page,
    app,
    sandbox,
    rider,
    vehicle,
  }) => {
    await startTour(sandbox, rider, vehicle);
    const trail: string[] = [];
    const walker = await walkerOn(page, sandbox, rider, trail);
    await app.launchAs(rider);
    await expect(app.button('Keep cover on')).toBeVisible();
    await walker.take({ kind: 'take cover', choice: 1 });
    expect(trail.join()).toContain('(black)');
    await expect.poll(async () => (await rider.get('/home')).body.renewals).toHaveLength(1);
  });

  test('the walk can get to the end of each errand', async ({
    page,
    app,
    sandbox,
    rider,
    vehicle,
  }) => {
    const walker = await walkerOn(page, sandbox, rider, []);
    const home = () => succeeded(rider.get('/home'));
    await app.launchAs(rider);
    await walker.runErrand('cancel an activation');
    await expect.poll(async () => (await home()).activeSessions).toEqual([]);
    await walker.runErrand('keep cover');
    await expect(app.coverSwitch).toBeChecked();
    await walker.runErrand('switch off after a warning', 1);
    await app.shows('Receipt');
    await walker.runErrand('read of money that went back');
    await expect(app.fact('Net paid')).toHaveText('$3.00');
    await walker.runErrand('go to a switch');
    await app.shows('Home');
    await walker.runErrand('request a change');
    await expect
      .poll(async () => (await home()).vehicles)
      .toMatchObject([{ id: vehicle.id, status: 'pending' }]);
    await walker.runErrand('read Help signed out');
    await app.shows('Help');
  });
});

for (let walked = 0; walked < STEPS; walked += STRETCH) {
  const seed = FIRST_SEED + walked / STRETCH;
  test.describe(() => {
    test.use({
      userAgent: devices[seed % 2 ? 'Pixel 7' : 'iPhone 14'].userAgent,
      contextOptions: {
        reducedMotion: seed % 4 === 2 || seed % 8 === 3 ? 'no-preference' : 'reduce',
      },
    });

    test(`a restless rider finds nothing wrong, seed ${seed}`, async ({
      page,
      app,
      sandbox,
      rider,
      vehicle,
      pageFaults,
    }) => {
      test.setTimeout(300_000);
      await succeeded(end(rider, (await succeeded(activate(rider, vehicle))).id));
      await addVehicle(rider);
      if (seed % 5 < 3) await startTour(sandbox, rider, vehicle);
      const trail: string[] = [];
      const walker = await walkerOn(page, sandbox, rider, trail);
      await app.launch();
      await app.signIn(rider.email);

      try {
        for (const step of stepsFor(seed, Math.min(STRETCH, STEPS - walked))) {
          if (seed % 3 === 0) await translate(page);
          await walker.take(step);
          expect(pageFaults, 'uncaught errors').toEqual([]);
        }
        await onePageShows(page);
        await walker.compare();
      } catch (cause) {
        throw new Error(
          `After ${trail.length} steps, the last being:\n${trail.slice(-12).join('\n')}`,
          { cause },
        );
      } finally {
        await writeFile(test.info().outputPath('trail.txt'), trail.join('\n'));
      }
    });
  });
}
