import { z } from 'zod';
import { createMemoryStorage } from '../../../../dev/standIns/memoryStorage';
import { readOlderRecords } from '../readOlderRecords';
import { createRecordCollection } from '../recordCollection';

function createNotes(...ids) {
  const storage = createMemoryStorage();
  const notes = createRecordCollection(
    storage,
    'note',
    z.object({ id: z.string() }),
  );
  ids.forEach(id => notes.save({ id }));
  return { storage, notes };
}

test('reads the newest records first', () => {
  const { notes } = createNotes('a', 'b', 'c');

  expect(readOlderRecords(notes, [], 2)).toEqual({
    records: [{ id: 'c' }, { id: 'b' }],
    hasMore: true,
  });
});

test('continues after the loaded records', () => {
  const { notes } = createNotes('a', 'b', 'c');

  expect(readOlderRecords(notes, [{ id: 'c' }, { id: 'b' }], 2)).toEqual({
    records: [{ id: 'a' }],
    hasMore: false,
  });
});

test('fills a page that contains an invalid record', () => {
  const { storage, notes } = createNotes('a', 'b', 'c');
  storage.setString('note/b', '{');

  expect(readOlderRecords(notes, [], 2).records).toEqual([
    { id: 'c' },
    { id: 'a' },
  ]);
});
