import { Library, SearchX, Star } from 'lucide-preact';
import type { VNode } from 'preact';
import { usePage } from '../../pages/page-context.js';
import type { ListingQuery } from '../web.dto.js';
import type { Listing, OwnedItem } from '../web.service.js';
import { Cover, FormatBadge } from './cover.js';
import { formatTitle } from './format-title.js';
import { FindForm, Pagination, Toolbar } from './listing-controls.js';
import { getItemPath } from './paths.js';
import { WebPage } from './web-page.js';

function Tile({ item, query }: { item: OwnedItem; query: ListingQuery }): VNode {
  const { messages } = usePage();
  const { title, year, format } = item.edition;
  return (
    <li>
      <a class="tile" href={getItemPath(item, query)}>
        <span class="tile-title">{formatTitle(title)}</span>
        <span class="caption">{[year, `×${item.quantity}`].filter(Boolean).join(' · ')}</span>
        <Cover item={item} width={360}>
          <FormatBadge format={format} />
          {item.favorite && (
            <span class="favorite-mark" role="img" aria-label={messages.item.favorite}>
              <Star size={14} />
            </span>
          )}
        </Cover>
      </a>
    </li>
  );
}

function EmptyState({ isCollectionEmpty }: { isCollectionEmpty: boolean }): VNode {
  const { collection } = usePage().messages;
  const Icon = isCollectionEmpty ? Library : SearchX;
  return (
    <div class="empty-state">
      <span class="icon-tile">
        <Icon size={28} />
      </span>
      <h2>{isCollectionEmpty ? collection.emptyHeading : collection.noMatchHeading}</h2>
      <p class="secondary">
        {isCollectionEmpty ? collection.emptyAdvice : collection.noMatchAdvice}
      </p>
      {!isCollectionEmpty && (
        <a class="button" href="/web">
          {collection.showAll}
        </a>
      )}
    </div>
  );
}

export function CollectionPage({ email, listing }: { email: string; listing: Listing }): VNode {
  const { collection, locale } = usePage().messages;
  const { items, query, pageCount, discCount, isCollectionEmpty } = listing;
  const countText = `${discCount.toLocaleString(locale)} ${collection.itemCount(discCount)}`;
  return (
    <WebPage title={collection.heading} email={email}>
      <div class="collection-heading">
        <div>
          <h1>{collection.heading}</h1>
          <p class="caption">{`${countText} · ${collection.sortCaptions[query.sort]}`}</p>
        </div>
        {!isCollectionEmpty && <FindForm query={query} />}
      </div>
      {!isCollectionEmpty && <Toolbar query={query} />}
      {items.length === 0 ? (
        <EmptyState isCollectionEmpty={isCollectionEmpty} />
      ) : (
        <ul class="grid">
          {items.map((item) => (
            <Tile key={item.id} item={item} query={query} />
          ))}
        </ul>
      )}
      {pageCount > 1 && <Pagination query={query} pageCount={pageCount} />}
    </WebPage>
  );
}
