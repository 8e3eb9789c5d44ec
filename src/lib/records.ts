import { createMMKV } from 'react-native-mmkv';
import { z } from 'zod';

/** The version of the phone's stored records. A change to any of their schemas raises it and adds a migration here. */
const FORMAT_VERSION = 1;
const SET_ASIDE = 'damaged/';

// MMKV's default answer to a failed checksum is to discard the whole file.
export const storage = createMMKV({ id: 'kfan', recoveryStrategy: 'recover-on-error' });

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export type RecordList<T> = {
  /** The same array until something changes. */
  all: () => T[];
  subscribe: (listener: () => void) => () => void;
};

/** One kind of stored record, each under its own key, `KIND/ID`. */
export type Records<T> = RecordList<T> & {
  /** Every stored id, also of records that only a newer release can read. */
  ids: () => string[];
  get: (id: string) => T | undefined;
  /** Every record, checked only as far as `part` goes. For large records that is several times quicker than `all`. */
  outlines: <Part>(part: z.ZodType<Part>) => RecordList<T | Part>;
  /** Throws when the disk is full, and the earlier record stays. */
  put: (record: T) => void;
  remove: (id: string) => void;
  clear: () => void;
};

/** Keeps a damaged record's text under another key. On a full disk it stays where it is. */
function setAside(key: string, text: string): void {
  try {
    storage.set(SET_ASIDE + key, text);
    storage.remove(key);
  } catch {}
}

function read<T>(key: string, schema: z.ZodType<T>): T | undefined {
  const text = storage.getString(key);
  if (text === undefined) return undefined;
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version > FORMAT_VERSION ? undefined : schema.parse(data);
  } catch {
    setAside(key, text);
    return undefined;
  }
}

export function createRecords<T extends { id: string }>(kind: string, schema: z.ZodType<T>): Records<T> {
  const prefix = `${kind}/`;
  const parsed = new Map<string, T | undefined>();
  const listeners = new Set<() => void>();

  const keysUnder = (start: string): string[] => storage.getAllKeys().filter((key) => key.startsWith(start));
  const ids = (): string[] => keysUnder(prefix).map((key) => key.slice(prefix.length));

  const changed = (): void => listeners.forEach((listener) => listener());

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function get(id: string): T | undefined {
    if (parsed.has(id)) return parsed.get(id);
    const stored = storage.contains(prefix + id);
    const record = read(prefix + id, schema);
    parsed.set(id, record);
    // Its outline may have been sound, and listed. This can run during a render, so the listeners hear just after.
    if (stored && !record) void Promise.resolve().then(changed);
    return record;
  }

  function listOf<Entry>(entryOf: (id: string) => Entry | undefined): RecordList<Entry> {
    let entries: Entry[] | undefined;
    subscribe(() => (entries = undefined));
    return { subscribe, all: () => (entries ??= ids().flatMap((id) => entryOf(id) ?? [])) };
  }

  return {
    ...listOf(get),
    ids,
    get,
    outlines<Part>(part: z.ZodType<Part>) {
      const parts = new Map<string, Part | undefined>();
      return listOf<T | Part>((id) => {
        if (parsed.has(id)) return parsed.get(id);
        if (!parts.has(id)) parts.set(id, read(prefix + id, part));
        return parts.get(id);
      });
    },
    put(record) {
      storage.set(prefix + record.id, JSON.stringify({ version: FORMAT_VERSION, data: schema.parse(record) }));
      parsed.set(record.id, record);
      changed();
    },
    remove(id) {
      storage.remove(prefix + id);
      parsed.delete(id);
      changed();
    },
    clear() {
      [...keysUnder(prefix), ...keysUnder(SET_ASIDE + prefix)].forEach((key) => storage.remove(key));
      parsed.clear();
      changed();
    },
  };
}
