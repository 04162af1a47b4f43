import { describe, expect, it } from 'vitest';
import { mergeItems } from '../../src/utils/backupMerge.ts';
import { buildRecordedItem, deleteItem, editItem } from './support/backupFactory.ts';

const item = buildRecordedItem({ photoIds: ['front', 'back'] });

describe('fields', () => {
  it('takes the fields of the later edit', () => {
    const merged = mergeItems(
      editItem(item, 2, { notes: 'From Brazil' }),
      editItem(item, 1, { notes: 'From Uruguay' }),
    );

    expect(merged.notes).toBe('From Brazil');
  });

  it('breaks a tie between edits by the greater notes', () => {
    const merged = mergeItems(editItem(item, 1, { notes: 'B' }), editItem(item, 1, { notes: 'A' }));

    expect(merged.notes).toBe('B');
  });

  it('prefers a deletion to an earlier edit', () => {
    expect(mergeItems(deleteItem(item, 2), editItem(item, 1)).deletedAt).not.toBeNull();
  });

  it('prefers an edit to a deletion made at the same time', () => {
    const merged = mergeItems(editItem(item, 1), deleteItem(item, 1));

    expect(merged).toMatchObject({ deletedAt: null, photoIds: ['front', 'back'] });
  });
});

describe('photos', () => {
  it('keeps a photo that the losing edit added, after the winner’s photos', () => {
    const merged = mergeItems(
      editItem(item, 1, { photoIds: ['side', 'front', 'back'] }),
      editItem(item, 2, { notes: 'Polished' }),
    );

    expect(merged.photoIds).toEqual(['front', 'back', 'side']);
  });

  it('keeps a photo removed when a later edit merely still lists it', () => {
    const merged = mergeItems(
      editItem(item, 1, { photoIds: ['front'] }),
      editItem(item, 2, { notes: 'Polished' }),
    );

    expect(merged.photoIds).toEqual(['front']);
  });

  it('keeps a photo that was added again after its removal', () => {
    const withoutPhoto = editItem(item, 1, { photoIds: ['front'] });
    const withPhoto = editItem(withoutPhoto, 2, { photoIds: ['front', 'back'] });

    expect(mergeItems(withoutPhoto, withPhoto).photoIds).toEqual(['front', 'back']);
  });

  it('takes the order of the later edit', () => {
    const reordered = editItem(item, 1, { photoIds: ['back', 'front'] });

    expect(mergeItems(item, reordered).photoIds).toEqual(['back', 'front']);
  });

  it('keeps every photo when two edits together exceed six', () => {
    const merged = mergeItems(
      editItem(item, 1, { photoIds: ['front', 'back', 'a', 'b', 'c', 'd'] }),
      editItem(item, 2, { photoIds: ['front', 'back', 'e', 'f', 'g', 'h'] }),
    );

    expect(merged.photoIds).toHaveLength(10);
  });

  it('leaves a deleted item no photos, including one that the deletion did not see', () => {
    const merged = mergeItems(editItem(item, 1, { photoIds: ['side'] }), deleteItem(item, 2));

    expect(merged.photoIds).toEqual([]);
  });

  it('restores an item with the photos of an edit that is later than its deletion', () => {
    const deleted = deleteItem(editItem(item, 1, { photoIds: ['front', 'back', 'side'] }), 2);

    const merged = mergeItems(deleted, editItem(item, 3, { notes: 'Still mine' }));

    expect(merged).toMatchObject({ deletedAt: null, photoIds: ['front', 'back'] });
  });
});
