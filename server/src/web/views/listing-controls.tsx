import { ChevronLeft, ChevronRight, Search } from 'lucide-preact';
import type { VNode } from 'preact';
import { MAX_TITLE_LENGTH } from '../../domain/limits.js';
import { usePage } from '../../pages/page-context.js';
import { FILTERS, type ListingQuery, SORTS } from '../web.dto.js';
import { getListingPath } from './paths.js';

export function FindForm({ query }: { query: ListingQuery }): VNode {
  const { collection } = usePage().messages;
  return (
    <form class="find" action="/web" role="search">
      <button aria-label={collection.findAction}>
        <Search size={20} />
      </button>
      <input
        type="search"
        name="q"
        value={query.q}
        maxlength={MAX_TITLE_LENGTH}
        placeholder={collection.find}
        aria-label={collection.find}
      />
      <input type="hidden" name="filter" value={query.filter} />
      <input type="hidden" name="sort" value={query.sort} />
    </form>
  );
}

export function Toolbar({ query }: { query: ListingQuery }): VNode {
  const { collection, formats } = usePage().messages;
  const filterLabels = { all: collection.all, favorites: collection.favorites, ...formats };
  return (
    <div class="toolbar">
      <nav class="chips" aria-label={collection.filterLabel}>
        {FILTERS.map((filter) => (
          <a
            key={filter}
            class="chip"
            href={getListingPath({ ...query, filter, page: 1 })}
            aria-current={filter === query.filter || undefined}
          >
            {filterLabels[filter]}
          </a>
        ))}
      </nav>
      <nav class="segments" aria-label={collection.sortLabel}>
        {SORTS.map((sort) => (
          <a
            key={sort}
            href={getListingPath({ ...query, sort, page: 1 })}
            aria-current={sort === query.sort || undefined}
          >
            {collection.sorts[sort]}
          </a>
        ))}
      </nav>
    </div>
  );
}

export function Pagination({
  query,
  pageCount,
}: {
  query: ListingQuery;
  pageCount: number;
}): VNode {
  const { collection } = usePage().messages;
  const { page } = query;
  return (
    <nav class="pagination" aria-label={collection.pagination}>
      {page > 1 && (
        <a
          class="button"
          rel="prev"
          href={getListingPath({ ...query, page: page - 1 })}
          aria-label={collection.previous}
        >
          <ChevronLeft size={20} />
        </a>
      )}
      <span class="caption">{collection.pageNumber(page, pageCount)}</span>
      {page < pageCount && (
        <a
          class="button"
          rel="next"
          href={getListingPath({ ...query, page: page + 1 })}
          aria-label={collection.next}
        >
          <ChevronRight size={20} />
        </a>
      )}
    </nav>
  );
}
