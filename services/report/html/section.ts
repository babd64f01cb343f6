import { html, type Html, type HtmlValue } from './html';

/** Block elements, between which a page can break. False and null are absent blocks. */
export type Blocks = (Html | false | null | Blocks)[];

export function preventPageBreaks(...content: HtmlValue[]): Html {
  return html`<div class="unbreakable">${content}</div>`;
}

/** WebKit ignores `break-after`, so `heading` shares an unbreakable block with the first of `blocks`. */
export function attachHeading(heading: Html, blocks: Blocks): Html[] {
  const [firstBlock, ...otherBlocks] = listPresentBlocks(blocks);
  return firstBlock ? [preventPageBreaks(heading, firstBlock), ...otherBlocks] : [];
}

function listPresentBlocks(blocks: Blocks): Html[] {
  return blocks.flatMap((block) => (Array.isArray(block) ? listPresentBlocks(block) : block || []));
}

/** Returns nothing when none of `blocks` is present. `detail` prints at the right of the title. */
export function renderSection(title: string, blocks: Blocks, detail?: HtmlValue): Html[] {
  return attachHeading(
    html`<div class="heading">
      <h2>${title}</h2>
      <small>${detail}</small>
    </div>`,
    blocks,
  );
}

export function renderSubheading(title: HtmlValue, detail?: HtmlValue): Html {
  return html`<div class="subheading">
    <h3>${title}</h3>
    ${detail}
  </div>`;
}
