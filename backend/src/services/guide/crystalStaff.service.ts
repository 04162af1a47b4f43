import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { countRows } from '../../config/database.ts';
import { crystals } from '../../models/crystal.model.ts';
import { crystalPhotos } from '../../models/crystalPhoto.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { selectNumberedPage, type ListQuery, type NumberedPage } from '../../utils/numberedPage.ts';
import { getSearchKey, splitSearchWords } from '../../utils/searchText.ts';
import type { CrystalContent } from '../../validators/crystal.validator.ts';
import { createSearchCondition } from '../staff/staffSearch.service.ts';
import { findCrystalThumbnailUrl } from '../staff/staffThumbnail.service.ts';

export type CrystalFilter = 'withoutPhoto' | 'edited';

type CrystalListItem = typeof crystals.$inferSelect & {
  photoCount: number;
  thumbnailUrl: string | null;
};

const crystalName = sql<string>`${crystals.content} ->> 'name'`;
const nameOrder = sql`lower(${crystalName})`;

export function findCrystal(context: AppContext, crystalId: string): CrystalContent | undefined {
  return context.database.select().from(crystals).where(eq(crystals.id, crystalId)).get()?.content;
}

export function requireCrystal(context: AppContext, crystalId: string): CrystalContent {
  const crystal = findCrystal(context, crystalId);
  if (!crystal) throw new ApiError(404, 'CRYSTAL_NOT_FOUND', 'That stone is not in the guide.');
  return crystal;
}

/** Lists A to Z. */
export function listCrystalNames({ database }: AppContext): Pick<CrystalContent, 'id' | 'name'>[] {
  const columns = { id: crystals.id, name: crystalName };
  return database.select(columns).from(crystals).orderBy(nameOrder).all();
}

/** Lists A to Z, except that `withoutPhoto` lists the most widely sold first. */
export function searchCrystals(
  context: AppContext,
  { search, pageNumber }: ListQuery,
  filter?: CrystalFilter,
): NumberedPage<CrystalListItem> {
  const { database } = context;
  const { id, content, staffEditedAt } = crystals;
  const isOwnPhoto = and(eq(crystalPhotos.crystalId, id), isNull(crystalPhotos.removedAt));
  const photoCount = sql<number>`(select count(*) from ${crystalPhotos} where ${isOwnPhoto})`;
  const searchColumns = [crystalName, sql`${content} ->> 'aliases'`];
  const isMatch = and(
    isNotNull(staffEditedAt).if(filter === 'edited'),
    eq(photoCount, 0).if(filter === 'withoutPhoto'),
    createSearchCondition(database, searchColumns, search),
  );
  const popularityOrder = filter === 'withoutPhoto' ? [sql`${content} ->> 'popularityTier'`] : [];
  const totalCount = countRows(database, crystals, isMatch);
  return selectNumberedPage(pageNumber, totalCount, (limit, offset) =>
    database
      .select({ id, content, staffEditedAt, photoCount })
      .from(crystals)
      .where(isMatch)
      .orderBy(...popularityOrder, nameOrder)
      .limit(limit)
      .offset(offset)
      .all()
      .map((row) => ({ ...row, thumbnailUrl: findCrystalThumbnailUrl(context, row.id) })),
  );
}

/** Maps the search key of every id, alias and name to its entry. */
export function indexCrystalsByName({ database }: AppContext): Map<string, CrystalContent> {
  const rows = database.select().from(crystals).all();
  const crystalsByName = new Map(rows.map(({ id, content }) => [getSearchKey(id), content]));
  for (const { content } of rows) {
    for (const name of [content.name, ...content.aliases]) {
      crystalsByName.set(getSearchKey(name), content);
    }
  }
  return crystalsByName;
}

/** Returns "tigers-eye" for "Tiger’s Eye", or "" if `name` has no Latin letter or digit. */
export function createCrystalId(name: string): string {
  const words = splitSearchWords(name).map((word) => word.replace(/[^a-z\d]/g, ''));
  return words.filter(Boolean).join('-');
}

function assertNamesUnique(context: AppContext, content: CrystalContent): void {
  const crystalsByName = indexCrystalsByName(context);
  for (const name of [content.name, ...content.aliases]) {
    const owner = crystalsByName.get(getSearchKey(name));
    if (!owner || owner.id === content.id) continue;
    const code = name === content.name ? 'CRYSTAL_NAME_IN_USE' : 'CRYSTAL_ALIAS_IN_USE';
    throw new ApiError(409, code, `The entry for ${owner.name} already uses “${name}”.`);
  }
}

function assertSimilarCrystalsDistinct({ id, similarCrystals }: CrystalContent): void {
  const crystalIds = [id, ...similarCrystals.map(({ crystalId }) => crystalId)];
  if (new Set(crystalIds).size < crystalIds.length) {
    const message = 'Choose each look-alike once, and not this stone itself.';
    throw new ApiError(400, 'SIMILAR_CRYSTAL_REPEATED', message);
  }
}

/** Stores a staff edit. Launch content never replaces the entry afterwards. */
export function saveCrystal(context: AppContext, content: CrystalContent): void {
  assertNamesUnique(context, content);
  assertSimilarCrystalsDistinct(content);
  const row = { id: content.id, content, staffEditedAt: context.getNow().toISOString() };
  context.database
    .insert(crystals)
    .values(row)
    .onConflictDoUpdate({ target: crystals.id, set: row })
    .run();
}

export function addCrystal(context: AppContext, content: CrystalContent): void {
  const existingCrystal = findCrystal(context, content.id);
  if (existingCrystal) {
    const message = `This stone is already in the guide, as ${existingCrystal.name}.`;
    throw new ApiError(409, 'CRYSTAL_NAME_IN_USE', message);
  }
  saveCrystal(context, content);
}
