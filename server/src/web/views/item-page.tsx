import { ChevronLeft, Eye, Star } from 'lucide-preact';
import type { VNode } from 'preact';
import { formatBarcode } from '../../domain/display.js';
import { usePage } from '../../pages/page-context.js';
import type { ListingQuery } from '../web.dto.js';
import type { OwnedItem } from '../web.service.js';
import { Cover, FormatBadge, getHueClass } from './cover.js';
import { formatTitle } from './format-title.js';
import { getCoverPath, getListingPath } from './paths.js';
import { WebPage } from './web-page.js';

type Fact = [label: string, value: string | null];

/** Leaves out the facts with no value, and the card when none has one. */
function FactList({ facts }: { facts: Fact[] }): VNode | null {
  const knownFacts = facts.filter(([, value]) => value);
  if (knownFacts.length === 0) return null;
  return (
    <dl class="card facts">
      {knownFacts.map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

/** A calendar date parses as midnight UTC, which is the same day in France. */
function formatDate(date: Date | string | null, locale: string): string | null {
  if (date === null) return null;
  return new Date(date).toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'Europe/Paris' });
}

function ItemFacts({ item }: { item: OwnedItem }): VNode {
  const { item: labels, conditions, locale } = usePage().messages;
  const { edition } = item;
  const price = item.purchasePrice?.toLocaleString(locale, { style: 'currency', currency: 'EUR' });
  const titleNames = edition.includedTitles.map(({ title }) => title);
  return (
    <>
      <FactList
        facts={[
          [labels.condition, conditions[item.condition]],
          [labels.purchasePrice, price ?? null],
          [labels.purchaseDate, formatDate(item.purchaseDate, locale)],
          [labels.addedAt, formatDate(item.addedAt, locale)],
        ]}
      />
      {item.notes && (
        <section class="card notes">
          <h2 class="caption">{labels.notes}</h2>
          <p>{item.notes}</p>
        </section>
      )}
      <FactList
        facts={[
          [labels.editionName, edition.editionName],
          [labels.includedTitles, titleNames.length > 1 ? titleNames.join('\n') : null],
          [labels.barcode, edition.ean && formatBarcode(edition.ean)],
          [labels.publisher, edition.publisher],
          [labels.region, edition.region],
          [labels.releaseDate, formatDate(edition.releaseDate, locale)],
        ]}
      />
    </>
  );
}

function ItemHeading({ item }: { item: OwnedItem }): VNode {
  const labels = usePage().messages.item;
  const { title, year, includedFormats } = item.edition;
  return (
    <div class="item-heading">
      <h1>{formatTitle(title)}</h1>
      <p class="item-tags">
        {includedFormats.map((format) => (
          <FormatBadge key={format} format={format} />
        ))}
        <span class="caption">
          {[year, labels.owned(item.quantity)].filter(Boolean).join(' · ')}
        </span>
      </p>
      {(item.favorite || item.watched) && (
        <p class="item-tags">
          {item.favorite && (
            <span class="chip favorite">
              <Star size={16} /> {labels.favorite}
            </span>
          )}
          {item.watched && (
            <span class="chip">
              <Eye size={16} /> {labels.watched}
            </span>
          )}
        </p>
      )}
    </div>
  );
}

interface ItemPageProps {
  email: string;
  item: OwnedItem;
  query: ListingQuery;
}

export function ItemPage({ email, item, query }: ItemPageProps): VNode {
  const { messages } = usePage();
  const backdropPath = getCoverPath(item, 160);
  return (
    <WebPage title={item.edition.title} email={email}>
      <div class={`backdrop ${getHueClass(item.edition.title)}`}>
        {backdropPath && <img src={backdropPath} alt="" />}
      </div>
      <a class="chip back-link" href={getListingPath(query)}>
        <ChevronLeft size={18} />
        {messages.collection.heading}
      </a>
      <div class="item">
        <Cover item={item} width={720} />
        <div class="item-body">
          <ItemHeading item={item} />
          <ItemFacts item={item} />
        </div>
      </div>
    </WebPage>
  );
}
