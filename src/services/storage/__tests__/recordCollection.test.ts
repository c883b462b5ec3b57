import { z } from 'zod';
import { createMemoryStorage } from '../../../../dev/standIns/memoryStorage';
import { createRecordCollection } from '../recordCollection';

function createNotes(ids = ['a', 'b']) {
  const storage = createMemoryStorage();
  const notes = createRecordCollection(
    storage,
    'note',
    z.object({ id: z.string(), text: z.string() }),
  );
  ids.forEach(id => notes.save({ id, text: id }));
  return { storage, notes };
}

test('updating a record writes only its own key', () => {
  const { storage, notes } = createNotes();
  const setString = jest.spyOn(storage, 'setString');

  notes.save({ id: 'a', text: 'changed' });

  expect(setString.mock.calls.map(([key]) => key)).toEqual(['note/a']);
});

test.each(['{"id":', '{"id":"a","text":5}'])(
  'skips the invalid record %s',
  content => {
    const { storage, notes } = createNotes();

    storage.setString('note/a', content);

    expect(notes.readMany()).toEqual([{ id: 'b', text: 'b' }]);
  },
);

test('keeps a copy of an invalid record whose id is saved again', () => {
  const { storage, notes } = createNotes();
  storage.setString('note/a', '{"id":');

  notes.save({ id: 'a', text: 'new' });

  expect(storage.getString('invalid/0/note/a')).toBe('{"id":');
});

test('finds the records again when the index is corrupt', () => {
  const { storage, notes } = createNotes();

  storage.setString('index/note', '["a"');

  expect(notes.getIds()).toEqual(['a', 'b']);
});

test('leaves no key after the last record is removed', () => {
  const { storage, notes } = createNotes();

  notes.remove('a', 'b');

  expect(storage.getAllKeys()).toEqual([]);
});

test('removes a record although the disk is too full to write the index', () => {
  const { storage, notes } = createNotes();
  storage.isWriteFailing = true;

  notes.remove('a');

  expect(notes.readMany()).toEqual([{ id: 'b', text: 'b' }]);
});
