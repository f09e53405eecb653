import { html, type SafeHtml } from "./html";

/** The frame of every page that the server shows in a browser. */
export function renderHtmlPage(
  language: string,
  title: string,
  body: SafeHtml,
  head: SafeHtml = html``,
): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          :root {
            color-scheme: light dark;
            font:
              16px/1.5 system-ui,
              sans-serif;
          }
          body {
            max-width: 44rem;
            margin: 0 auto;
            padding: 24px 16px;
            overflow-wrap: anywhere;
          }
          h1 {
            font-size: 24px;
          }
          h2 {
            margin-top: 32px;
            font-size: 18px;
          }
          input {
            box-sizing: border-box;
            width: 100%;
            margin: 4px 0 16px;
            padding: 12px;
            font: inherit;
          }
          button,
          .button {
            display: inline-block;
            padding: 12px 16px;
            border: 0;
            border-radius: 4px;
            background: #08857a;
            color: #fff;
            font: inherit;
            text-decoration: none;
            cursor: pointer;
          }
          td,
          th {
            padding: 4px 16px 4px 0;
            text-align: left;
          }
          pre {
            white-space: pre-wrap;
          }
        </style>
        ${head}
      </head>
      <body>
        <h1>${title}</h1>
        ${body}
      </body>
    </html>`.markup;
}
