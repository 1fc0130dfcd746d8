.cover {
  position: relative;
  overflow: hidden;
  aspect-ratio: 5 / 7;
  border-radius: 8px;
  background: linear-gradient(160deg, hsl(var(--hue) 44% 29%), hsl(calc(var(--hue) + 24) 46% 11%));
  container-type: inline-size;
}

.cover img,
.cover-fallback,
.cover::after {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.cover::after {
  box-sizing: border-box;
  border: 1px solid rgb(255 255 255 / 14%);
  border-radius: inherit;
  content: '';
}

.cover-fallback {
  display: flex;
  align-items: end;
  padding: 8cqw;
}

.cover-fallback svg {
  position: absolute;
  top: 14cqw;
  right: -32cqw;
  width: 100cqw;
  height: 100cqw;
  color: rgb(255 255 255 / 13%);
}

/* Generated content, so that the browser's find does not match every title twice. */
.cover-fallback span::before {
  position: relative;
  display: -webkit-box;
  overflow: hidden;
  color: #ffffff;
  font: 600 12.5cqw / 1.2 var(--display-font);
  overflow-wrap: anywhere;
  content: attr(data-title);
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 4;
}

/* Dark in both themes, because they lie on covers. */
.badge,
.favorite-mark {
  border: 1px solid rgb(255 255 255 / 14%);
  background: rgb(10 10 12 / 88%);
}

.badge {
  padding: 2px 6px;
  border-radius: 6px;
  font: 600 0.66rem / 1.3 var(--mono-font);
  letter-spacing: 0.03em;
  text-transform: uppercase;
}

.badge.dvd {
  color: #ff9a85;
}

.badge.bluray {
  color: #62b5ff;
}

.badge.uhd4k {
  color: #e9d38c;
}

.cover .badge {
  position: absolute;
  top: 6px;
  left: 6px;
}

.favorite-mark {
  position: absolute;
  top: 5px;
  right: 5px;
  display: grid;
  place-items: center;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  color: #f2b544;
}

.favorite-mark svg {
  fill: currentColor;
}

.hue-0 {
  --hue: 15;
}

.hue-1 {
  --hue: 45;
}

.hue-2 {
  --hue: 75;
}

.hue-3 {
  --hue: 105;
}

.hue-4 {
  --hue: 135;
}

.hue-5 {
  --hue: 165;
}

.hue-6 {
  --hue: 195;
}

.hue-7 {
  --hue: 225;
}

.hue-8 {
  --hue: 255;
}

.hue-9 {
  --hue: 285;
}

.hue-10 {
  --hue: 315;
}

.hue-11 {
  --hue: 345;
}
