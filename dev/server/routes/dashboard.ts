import { formatMoney } from "@meumocho/contracts";
import { html, type SafeHtml } from "@meumocho/server/http/html";
import { renderHtmlPage } from "@meumocho/server/http/htmlPage";

import { listPendingPayments } from "../../../test/fakes/paymentProvider/payments";
import { TEST_LOGINS } from "../testLogins";
import type { DevServer } from "../types";

const CLOCK_STEP_MINUTES = { "10 minutes": 10, "1 hour": 60, "1 day": 1440, "1 week": 10_080 };

function renderPostButton(label: string, path: string, body: object): SafeHtml {
  return html`<button data-path="${path}" data-body="${JSON.stringify(body)}">${label}</button> `;
}

export async function renderDashboard({ clock, provider, smtpServer }: DevServer): Promise<string> {
  const loginRows = Object.entries(TEST_LOGINS).map(
    ([role, { email, password }]) =>
      html`<tr>
        <th>${role}</th>
        <td>${email}</td>
        <td>${password}</td>
      </tr>`,
  );
  const paymentRows = (await listPendingPayments(provider)).map(
    ({ id, method, ownerCents, platformCents, createdAt }) =>
      html`<tr>
        <th>${formatMoney(ownerCents + platformCents, "en")}</th>
        <td>${method}, ${createdAt.toISOString()}</td>
        <td>
          ${renderPostButton("Pay", `/dev/payments/${id}/succeed`, {})}
          ${renderPostButton("Refuse", `/dev/checkout/${id}`, { outcome: "declined" })}
        </td>
      </tr>`,
  );
  const clockButtons = Object.entries(CLOCK_STEP_MINUTES).map(([label, advanceMinutes]) =>
    renderPostButton(`+ ${label}`, "/dev/clock", { advanceMinutes }),
  );
  const emails = smtpServer.emails
    .slice(-30)
    .reverse()
    .map(
      ({ to, subject, text }) =>
        html`<details>
          <summary>${to}: ${subject}</summary>
          <pre>${text}</pre>
        </details>`,
    );

  return renderHtmlPage(
    "en",
    "Meu Mocho dev server",
    html`<h2>Test logins</h2>
      <table>
        ${loginRows}
      </table>
      <h2>Open payments (${paymentRows.length})</h2>
      <p>A refused attempt leaves the payment open until its hold ends.</p>
      <table>
        ${paymentRows}
      </table>
      <h2>Clock: ${clock.now().toISOString()}</h2>
      <p>${clockButtons}</p>
      <h2>E-mail (${emails.length})</h2>
      ${emails}
      <script>
        document.addEventListener("click", async ({ target }) => {
          const { path, body } = target.dataset;
          if (!path) return;
          await fetch(path, {
            method: "POST",
            headers: { "content-type": "application/json" },
            body,
          });
          location.reload();
        });
      </script>`,
  );
}
