import { html, type Html } from '../html/html.ts';
import { renderMessageCard, type Page } from '../html/pageLayout.ts';
import { CATEGORIES, type Category } from '../items/vocabulary.ts';
import { COLLAGE_SIZE } from './composeCollage.ts';
import type { SharedOutfit } from './shareLinkRepository.ts';

const CATEGORY_NAMES: Record<Category, string> = {
  top: 'Top',
  bottom: 'Bottom',
  dress: 'Dress',
  outerwear: 'Outerwear',
  shoes: 'Shoes',
  bag: 'Bag',
  accessory: 'Accessory',
  other: 'Other',
};

// prettier-ignore
const STYLE_SHEET = html`<style>
  .outfit { display: grid; gap: 20px; }
  .outfit img { width: 100%; height: auto; border-radius: 20px; background: var(--tile); box-shadow: 0 0 0 1px var(--border); }
  .details { display: grid; gap: 8px; }
  .details ul { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 8px; padding: 0; list-style: none; }
  .details li { padding: 8px 14px; border-radius: 999px; background: var(--tile); font-size: 14px; font-weight: 500; }
  .details footer { margin-top: 20px; padding-top: 16px; border-top: 1px solid var(--border); }
  @media (min-width: 800px) {
    main { max-width: 920px; margin: auto 0; }
    .outfit { grid-template-columns: min(520px, max(320px, (100svh - 140px) * 0.75)) 1fr; gap: 56px; align-items: center; }
    .outfit img { border-radius: 28px; }
    .details h1 { font-size: 40px; line-height: 46px; letter-spacing: -1px; }
  }
</style>`;

export const EXPIRED_PAGE: Page = {
  title: 'Link expired · Hemline',
  body: renderMessageCard(
    'Link expired',
    'This outfit is no longer shared. Ask whoever sent it to you for a new link.',
  ),
};

/** "Top", or "Top × 2" for a category with two items. */
function listCategoryLabels({ items }: SharedOutfit): string[] {
  return CATEGORIES.flatMap((category) => {
    const count = items.filter((item) => item.category === category).length;
    if (count === 0) return [];
    return count === 1 ? CATEGORY_NAMES[category] : `${CATEGORY_NAMES[category]} × ${count}`;
  });
}

function renderOpenGraphTags(name: string, description: string, url: string): Html {
  return html`<meta property="og:type" content="website" />
    <meta property="og:site_name" content="Hemline" />
    <meta property="og:title" content="${name}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url}" />
    <meta property="og:image" content="${url}/image" />
    <meta property="og:image:type" content="image/jpeg" />
    <meta property="og:image:width" content="${COLLAGE_SIZE.width}" />
    <meta property="og:image:height" content="${COLLAGE_SIZE.height}" />
    <meta name="twitter:card" content="summary_large_image" />`;
}

/** `url` is the page's public address. */
export function createOutfitPage(outfit: SharedOutfit, url: string): Page {
  const { name, items } = outfit;
  const categoryLabels = listCategoryLabels(outfit);
  return {
    title: `${name} · Hemline`,
    head: html`${renderOpenGraphTags(name, categoryLabels.join(' · '), url)} ${STYLE_SHEET}`,
    body: html`<article class="outfit">
      <img
        src="${new URL(url).pathname}/image"
        width="${COLLAGE_SIZE.width}"
        height="${COLLAGE_SIZE.height}"
        alt="Collage of ${name}"
      />
      <div class="details">
        <h1 dir="auto">${name}</h1>
        <p>An outfit of ${items.length} ${items.length === 1 ? 'item' : 'items'}</p>
        <ul aria-label="Item categories">
          ${categoryLabels.map((label) => html`<li>${label}</li>`)}
        </ul>
        <footer><p class="caption">Made with Hemline. Wear more of what you own.</p></footer>
      </div>
    </article>`,
  };
}
