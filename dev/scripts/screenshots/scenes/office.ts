import type { Office, OfficeChanges, OwnOffice, Page, Session } from "@meumocho/contracts";
import type { Locator } from "playwright-core";

import { TEST_LOGINS } from "../../../server/testLogins";
import type { Scene, SceneContext } from "../scene";

const PAY_BUTTON_NAME = /(pay|pagar) R\$/i;

type UpdateOffice = (changes: OfficeChanges) => Promise<Office>;

/** Opens the seeded office that has a video and reviews. Returns a function that updates it. */
async function openOffice({ apiUrl, page }: SceneContext): Promise<UpdateOffice> {
  const { email, password } = TEST_LOGINS.owner;
  const login = await page.request.post(`${apiUrl}/auth/login`, { data: { email, password } });
  const { accessToken }: Session = await login.json();
  const headers = { authorization: `Bearer ${accessToken}` };
  const response = await page.request.get(`${apiUrl}/me/offices`, { headers });
  const { items }: Page<OwnOffice> = await response.json();
  const office = items.find(({ title }) => title.startsWith("Consultório completo com vista"));
  const path = `/offices/${office?.id}`;
  await page.goto(path);
  return async (data) => (await page.request.patch(apiUrl + path, { headers, data })).json();
}

function locateHeading({ page }: SceneContext, name: string): Locator {
  return page.getByRole("heading", { name, exact: true });
}

async function submitPayment({ page, pressControl }: SceneContext): Promise<void> {
  await pressControl(PAY_BUTTON_NAME);
  await page.getByRole("timer").waitFor();
}

/** Frees the slots, and keeps the next language under the limit of unpaid checkouts. */
async function expireHold({ apiUrl, page }: SceneContext): Promise<void> {
  await page.request.post(`${apiUrl}/dev/clock`, { data: { advanceMinutes: 30 } });
}

export const officeScenes: Scene[] = [
  {
    name: "office-detail",
    login: "dentist",
    async run(context) {
      const { page, t, pressControl, saveScreenshot } = context;
      await openOffice(context);
      await pressControl(t("office:gallery.photo", { position: 2, total: 4 }));
      await saveScreenshot("full-screen");
      await pressControl(t("actions.close"));
      await saveScreenshot("top");
      await pressControl(t("office:gallery.photo", { position: 3, total: 4 }));
      await pressControl(t("actions.close"));
      await saveScreenshot(
        "video",
        page.getByLabel(t("office:gallery.video", { position: 4, total: 4 })),
      );
      await saveScreenshot("equipment", locateHeading(context, t("office:equipment")));
      await saveScreenshot("terms", locateHeading(context, t("office:location.title")));
      await saveScreenshot("reviews", locateHeading(context, t("office:reviews.title")));
      await pressControl(new RegExp(`^${t("office:reviews.options", { name: "" })}`));
      await saveScreenshot("review-menu");
      await pressControl(t("moderation:review.block"));
      await saveScreenshot("review-block");
    },
  },
  {
    name: "office-preview",
    login: "owner",
    async run(context) {
      await openOffice(context);
      await context.page.getByText(context.t("office:preview.message")).waitFor();
      await context.saveScreenshot("top");
    },
  },
  {
    name: "office-moderation",
    login: "dentist",
    async run(context) {
      const { page, t, pressControl, saveScreenshot } = context;
      await openOffice(context);
      await pressControl(t("office:options"));
      await saveScreenshot("menu");
      await pressControl(t("moderation:office.report"));
      await pressControl(t("moderation:report.reasons.misleading"), "radio");
      await saveScreenshot("report");
      await pressControl(t("moderation:report.submit"));
      await saveScreenshot("sent");
      await pressControl(t("common:actions.done"));
      await pressControl(t("office:options"));
      await pressControl(t("moderation:office.block"));
      await saveScreenshot("block");
      await pressControl(t("moderation:block.confirm"));
      await page.goto("/account/blocked");
      await page.getByText(t("moderation:blocked.unblock")).waitFor();
      await saveScreenshot("blocked");
      await pressControl(new RegExp(`^${t("moderation:blocked.unblock")}`));
      await saveScreenshot("unblocked");
    },
  },
  {
    name: "checkout-card",
    login: "dentist",
    async run(context) {
      const { t, pressControl, saveScreenshot } = context;
      await openOffice(context);
      await context.page.getByRole("checkbox").filter({ hasText: "R$" }).first().click();
      await pressControl(t("actions.nextMonth"));
      await pressControl(/\b25\b.*\d{4}$/);
      await pressControl(t("periods.evening"), "checkbox");
      await saveScreenshot("calendar", locateHeading(context, t("office:availability.title")));
      await pressControl(t("office:bar.book"));
      await saveScreenshot("summary");
      await pressControl(t("checkout:continue"));
      await pressControl(t("checkout:payment.methods.card"), "radio");
      await saveScreenshot("sheet");
      const [cardPage] = await Promise.all([
        context.page.waitForEvent("popup"),
        submitPayment(context),
      ]);
      await cardPage.close();
      await saveScreenshot("pending");
      await expireHold(context);
    },
  },
  {
    name: "checkout-conflict",
    login: "dentist",
    async run(context) {
      const { t, pressControl, saveScreenshot } = context;
      const updateOffice = await openOffice(context);
      const { prices } = await updateOffice({});
      await pressControl(t("actions.nextMonth"));
      await pressControl(/\b25\b.*\d{4}$/);
      await pressControl(t("periods.morning"), "checkbox");
      await pressControl(t("periods.evening"), "checkbox");
      await pressControl(t("office:bar.book"));
      await pressControl(t("checkout:continue"));
      await updateOffice({ prices: prices.map(({ period }) => ({ period, priceCents: 30_000 })) });
      await pressControl(PAY_BUTTON_NAME);
      await saveScreenshot("price-changed");
      await updateOffice({ prices: prices.filter(({ period }) => period !== "morning") });
      await pressControl(PAY_BUTTON_NAME);
      await saveScreenshot("slot-taken");
      await updateOffice({ prices, status: "paused" });
      await pressControl(t("checkout:continue"));
      await pressControl(PAY_BUTTON_NAME);
      await saveScreenshot("unavailable");
      await pressControl(t("actions.back"));
      await saveScreenshot("paused-office", locateHeading(context, t("office:availability.title")));
      await updateOffice({ status: "published" });
    },
  },
  {
    name: "checkout-series",
    login: "dentist",
    async run(context) {
      const { t, pressControl, saveScreenshot } = context;
      await openOffice(context);
      await pressControl(t("office:repeat.title"));
      await pressControl(/^(Tuesday|Terça)/, "checkbox");
      await pressControl(/^(Monday|Segunda)/, "checkbox");
      await pressControl(t("periods.morning"), "radio");
      await pressControl(t("office:repeat.count", { count: 24 }));
      await saveScreenshot("dates");
      await pressControl(t("office:repeat.intervals.2"), "tab");
      await saveScreenshot("interval");
      await pressControl(t("office:repeat.start"));
      await saveScreenshot("start-date");
      await pressControl(t("actions.continue"));
      await saveScreenshot("summary");
      await saveScreenshot("terms", locateHeading(context, t("checkout:terms.title")));
      await pressControl(t("checkout:continue"));
      await saveScreenshot("sheet");
      await submitPayment(context);
      await saveScreenshot("pix");
      await expireHold(context);
    },
  },
  {
    name: "checkout-rejection",
    login: "dentist",
    async run(context) {
      const { apiUrl, page, t, pressControl, saveScreenshot } = context;
      const setBehaviour = (data: object): Promise<unknown> =>
        page.request.put(`${apiUrl}/dev/payment-gateway`, { data });
      await openOffice(context);
      await page.goto(`${page.url()}?date=2027-01-01&period=morning`);
      await page.getByText(t("checkout:unmatchedSearch.title")).waitFor();
      await saveScreenshot("unmatched-search");
      await pressControl(t("actions.nextMonth"));
      await pressControl(/\b25\b.*\d{4}$/);
      await pressControl(t("periods.morning"), "checkbox");
      await pressControl(t("periods.evening"), "checkbox");
      await saveScreenshot("selection");
      await pressControl(t("office:repeat.title"));
      await saveScreenshot("mixed-periods");
      await pressControl(t("actions.close"));
      await pressControl(t("office:bar.book"));
      await pressControl(t("checkout:continue"));
      for (const rejectionReason of ["payer_rejected", "tax_id_required"]) {
        await setBehaviour({ rejectionReason });
        await pressControl(PAY_BUTTON_NAME);
        await saveScreenshot(rejectionReason);
      }
      await setBehaviour({});
      await page.getByRole("textbox").fill("529.982.247-25");
      await submitPayment(context);
      await pressControl(t("actions.back"));
      await page.getByText(t("checkout:ownBooking.unpaid.title")).waitFor();
      await saveScreenshot("own-hold");
      await expireHold(context);
    },
  },
];
