import { createHtmlResponse, type HttpResponse } from '../http/HttpMessage';
import { html, type Markup } from './html';

export function renderPage(title: string, content: Markup): HttpResponse {
  const page = html`<html lang="en">
    <meta name="viewport" content="width=device-width" />
    <title>${title}</title>
    <style>
      body {
        font: 16px/1.5 system-ui;
        max-width: 70rem;
        margin: 2rem auto;
        padding: 0 1rem;
      }
      table {
        border-collapse: collapse;
        width: 100%;
      }
      th,
      td {
        border-bottom: 1px solid #ccc;
        padding: 0.3rem 0.6rem 0.3rem 0;
        text-align: left;
      }
      form {
        display: flex;
        flex-wrap: wrap;
        gap: 0.8rem;
        align-items: end;
        margin: 0.8rem 0;
      }
      label {
        display: grid;
      }
      button,
      input,
      select,
      textarea {
        font: inherit;
        padding: 0.3rem 0.6rem;
      }
      img {
        max-height: 8rem;
        display: block;
      }
    </style>
    <h1>${title}</h1>
    ${content}
  </html>`;
  return createHtmlResponse(200, page.source);
}
