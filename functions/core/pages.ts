import type {
  DocumentData,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

/** Walks a query of any size with one page in memory. */
export async function* pagesOf<Shape extends DocumentData>(
  query: Query<Shape>,
  size: number,
): AsyncGenerator<QueryDocumentSnapshot<Shape>[]> {
  let next: Query<Shape> | null = query;
  while (next) {
    const page: QueryDocumentSnapshot<Shape>[] = (await next.limit(size).get())
      .docs;
    if (page.length > 0) {
      yield page;
    }
    next = page.length === size ? query.startAfter(page.at(-1)) : null;
  }
}
