import type { ComponentChildren, VNode } from 'preact';
import { Brand, Document } from './document.js';

const ARTWORK_FILE_COUNT = 13;
const ARTWORK_TILE_COUNT = 36;

function Artwork(): VNode {
  return (
    <div class="artwork" aria-hidden="true">
      <div class="artwork-grid">
        {Array.from({ length: ARTWORK_TILE_COUNT }, (_, index) => (
          <img key={index} src={`/assets/artwork/${index % ARTWORK_FILE_COUNT}.webp`} alt="" />
        ))}
      </div>
    </div>
  );
}

interface PanelPageProps {
  /** The document's title, when it is not `heading`. */
  title?: string;
  heading: string;
  introduction: ComponentChildren;
  children?: ComponentChildren;
}

/** The layout of a page with one task or one message. */
export function PanelPage({ heading, title, introduction, children }: PanelPageProps): VNode {
  return (
    <Document title={title ?? heading} stylesheets={['panel']} bodyClass="panel-page">
      <Artwork />
      <main class="panel">
        <Brand />
        <div class="panel-heading">
          <h1>{heading}</h1>
          <p class="secondary">{introduction}</p>
        </div>
        {children}
      </main>
    </Document>
  );
}
