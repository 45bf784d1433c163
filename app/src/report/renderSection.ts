import type { Markup } from './html';
import { html } from './html';

export const renderSection = (title: string, content: Markup): Markup =>
  html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
