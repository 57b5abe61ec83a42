import { getTableColumns, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { expect, onTestFinished, test } from 'vitest';
import { succeeded } from '../../tests/support/client';
import { activate, approvedVehicle, end } from '../../tests/support/trips';
import { startWorld } from '../../tests/support/world';
import { nestedRows } from './nested-rows';
import { installation } from './schema/installation';

const tables = Object.values(import.meta.glob('./schema/*.ts', { eager: true }))
  .flatMap((module) => Object.values(module))
  .filter((value) => is(value, PgTable));

// It feeds JSON to decoders that Drizzle wrote for the driver's values, which an upgrade may change.
test('every table’s nested rows are what a plain select gives', async () => {
  const world = await startWorld();
  onTestFinished(() => world.close());
  const rider = await world.rider();
  const { id } = await succeeded(activate(rider, await approvedVehicle(world, rider)));
  await succeeded(end(rider, id));
  await world.advance(0);

  const compared = new Set<string>();
  await world.ctx.db.transaction(
    async (tx) => {
      for (const table of tables) {
        const plain = await tx.select().from(table);
        const [{ rows }] = await tx
          .select({ rows: nestedRows(table, undefined) })
          .from(installation);
        expect(rows).toEqual(plain);
        for (const [key, { dataType }] of Object.entries(getTableColumns(table))) {
          if (plain.some((row) => row[key] !== null)) compared.add(dataType);
        }
      }
    },
    { isolationLevel: 'repeatable read' },
  );
  expect([...compared]).toEqual(
    expect.arrayContaining(['array', 'boolean', 'date', 'json', 'number', 'string']),
  );
});
