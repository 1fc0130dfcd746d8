import { Disc3 } from 'lucide-preact';
import type { ComponentChildren, VNode } from 'preact';
import { getTitleHue } from '../../domain/display.js';
import type { Format } from '../../domain/vocabulary.js';
import type { ImageWidth } from '../../images/images.dto.js';
import { usePage } from '../../pages/page-context.js';
import type { OwnedItem } from '../web.service.js';
import { formatTitle } from './format-title.js';
import { getCoverPath } from './paths.js';

const HUE_STEP = 30;

/** The content security policy forbids style attributes, so cover.css has a class for each step. */
export function getHueClass(title: string): string {
  return `hue-${Math.floor(getTitleHue(title) / HUE_STEP)}`;
}

interface CoverProps {
  item: OwnedItem;
  width: ImageWidth;
  children?: ComponentChildren;
}

/** The fallback lies under the image, so it shows while that loads and if it fails. */
export function Cover({ item, width, children }: CoverProps): VNode {
  const path = getCoverPath(item, width);
  return (
    <div class={`cover ${getHueClass(item.edition.title)}`}>
      <div class="cover-fallback" aria-hidden="true">
        <Disc3 strokeWidth={0.9} />
        <span data-title={formatTitle(item.edition.title)} />
      </div>
      {path && <img src={path} alt="" loading="lazy" />}
      {children}
    </div>
  );
}

export function FormatBadge({ format }: { format: Format }): VNode {
  return <span class={`badge ${format}`}>{usePage().messages.formats[format]}</span>;
}
