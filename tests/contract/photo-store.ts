import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { PhotoStore } from '../../server/photos/store';
import { PHOTO_MAX_BYTES } from '../../src/lib/domain/photo';

/** What the server relies on from every photo store. */
export function photoStoreContract(store: () => PhotoStore): void {
  test('returns the largest photo byte for byte', async () => {
    const [id, bytes] = [randomUUID(), randomBytes(PHOTO_MAX_BYTES)];
    await store().put(id, bytes);
    expect((await store().get(id))?.equals(bytes)).toBe(true);
  });

  test('has nothing for an unknown id', async () => {
    expect(await store().get(randomUUID())).toBeNull();
  });

  test('removes one photo alone, and can be asked again', async () => {
    const [removed, other] = [randomUUID(), randomUUID()];
    for (const id of [removed, other]) await store().put(id, Buffer.from(id));
    await store().remove(removed);
    await store().remove(removed);
    await store().remove(randomUUID());
    expect(await store().get(removed)).toBeNull();
    expect(String(await store().get(other))).toBe(other);
  });

  test('keeps simultaneous photos apart', async () => {
    const ids = Array.from({ length: 40 }, () => randomUUID());
    await Promise.all(ids.map((id) => store().put(id, Buffer.from(id))));
    const read = await Promise.all(ids.map((id) => store().get(id)));
    expect(read.map(String)).toEqual(ids);
  });

  test('lists each photo once, with its time, and nothing else', async () => {
    const [kept, removed] = [randomUUID(), randomUUID()];
    for (const id of [kept, removed]) await store().put(id, Buffer.from(id));
    await store().remove(removed);
    await store().writeHeartbeat('beat');
    const listed = [];
    for await (const page of store().list()) listed.push(...page);

    const [found, ...more] = listed.filter(({ id }) => id === kept || id === removed);
    expect([found.id, more]).toEqual([kept, []]);
    expect(Math.abs(Date.now() - found.storedAt)).toBeLessThan(60_000);
    expect(listed.filter(({ id }) => id.length !== kept.length)).toEqual([]);
  });

  // SeaweedFS makes a write that meets another wait 2 s, and longer each time that it meets one
  // again. A third could wait past our limit of 5 s, which costs the server only that beat.
  test('keeps one whole heartbeat of two that are written at once', async () => {
    const texts = ['long text', 'short'];
    await Promise.all(texts.map((text) => store().writeHeartbeat(text)));
    expect(texts).toContain(await store().readHeartbeat());
    await store().writeHeartbeat('last');
    expect(await store().readHeartbeat()).toBe('last');
  });

  test('never shows part of a photo that is being written', async () => {
    const [id, bytes] = [randomUUID(), randomBytes(PHOTO_MAX_BYTES)];
    const writing = store().put(id, bytes);
    let seen = null;
    while (seen === null) seen = await store().get(id);
    await writing;
    expect(seen.length).toBe(bytes.length);
  });
}
