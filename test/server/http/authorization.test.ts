import { endpoints } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";

import { createApiClient } from "../../support/factories/apiClient";
import {
  buildSampleRequest,
  createSampleResources,
  sendEndpointRequest,
} from "../../support/server/sampleRequests";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

/**
 * The status of a valid request about the sample resources: anonymously, as an unrelated user, and
 * as the booking's party to whom the resource or the action does not belong.
 */
const EXPECTED_STATUSES = {
  checkHealth: [200, 200],
  checkLiveness: [200, 200],
  getOpenApiDocument: [200, 200],
  getAppleAppSiteAssociation: [200, 200],
  getAndroidAssetLinks: [200, 200],
  getLegalTexts: [200, 200],
  getSupportContact: [200, 200],
  getTermsPage: [200, 200],
  getPrivacyNoticePage: [200, 200],
  getAccountDeletionPage: [200, 200],
  submitAccountDeletionEmail: [422, 422],
  submitAccountDeletionCode: [422, 422],
  getMediaFile: [200, 200],
  getSharedOfficePage: [200, 200],
  getSharedOfficeCover: [200, 200],
  receivePaymentWebhook: [400, 400],
  returnToBooking: [200, 200],
  returnToPayout: [200, 200],
  reportCrash: [204, 204],
  getCalendarFeed: [404, 404],

  signUp: [201, 201],
  logIn: [401, 401],
  refreshSession: [401, 401],
  logOut: [204, 204],
  requestPasswordResetCode: [204, 204],
  resetPassword: [422, 422],
  createPasskeySignUpOptions: [200, 200],
  signUpWithPasskey: [422, 422],
  createPasskeyLoginOptions: [200, 200],
  logInWithPasskey: [422, 422],
  reauthenticate: [401, 204],
  createPasskeyReauthenticationOptions: [401, 200],
  reauthenticateWithPasskey: [401, 422],
  createPasskeyRegistrationOptions: [401, 200],
  addPasskey: [401, 422],
  listPasskeys: [401, 200],
  removePasskey: [401, 404, { owner: 404 }],
  setPassword: [401, 200],
  cancelEmailChange: [401, 200],
  ensureEmailConfirmationCode: [401, 200],
  requestEmailConfirmationCode: [401, 204],
  confirmEmail: [401, 422],

  listCities: [401, 200],
  listLocations: [401, 200],
  listAddresses: [401, 200],
  searchOffices: [401, 200],
  getOffice: [401, 200],
  getAvailability: [401, 200],
  listOfficeReviews: [401, 200],
  addFavourite: [401, 204],
  listFavourites: [401, 200],
  removeFavourite: [401, 204],
  createSlotAlert: [401, 201, { owner: 403 }],
  listSlotAlerts: [401, 200],
  deleteSlotAlert: [401, 204],

  listOwnOffices: [401, 200],
  createOffice: [401, 201],
  updateOffice: [401, 404, { dentist: 404 }],
  deleteOffice: [401, 404, { dentist: 404 }],
  duplicateOffice: [401, 404, { dentist: 404 }],
  uploadMedia: [401, 404, { dentist: 404 }],
  uploadVideoThumbnail: [401, 404, { dentist: 404 }],
  reorderMedia: [401, 404, { dentist: 404 }],
  deleteMedia: [401, 404, { dentist: 404 }],
  replaceBlocks: [401, 404, { dentist: 404 }],
  changeBlocks: [401, 404, { dentist: 404 }],
  replaceOpenings: [401, 404, { dentist: 404 }],
  changeOpening: [401, 404, { dentist: 404 }],
  replaceSchedule: [401, 404, { dentist: 404 }],
  getOfficeCalendar: [401, 404, { dentist: 404 }],
  getAgenda: [401, 200],
  createPayoutLink: [401, 200],
  syncPayoutAccount: [401, 200],
  getOwnerStatistics: [401, 200],
  listMedianPrices: [401, 404, { dentist: 404 }],
  listTrustedDentists: [401, 200],
  trustDentist: [401, 404, { dentist: 404 }],
  untrustDentist: [401, 404, { dentist: 404 }],
  getEarnings: [401, 200],
  getEarningsStatement: [401, 200],
  getExpenseStatement: [401, 200],

  quoteCheckout: [401, 200, { owner: 403 }],
  createBooking: [401, 201, { owner: 403 }],
  // 409, because the row above has taken the slot.
  createBookingSeries: [401, 409, { owner: 403 }],
  listBookings: [401, 200],
  getBooking: [401, 404],
  getBookingSeries: [401, 404],
  getBookingReceipt: [401, 404, { owner: 403 }],
  acceptBooking: [401, 404, { dentist: 403 }],
  declineBooking: [401, 404, { dentist: 403 }],
  acceptBookingSeries: [401, 404, { dentist: 403 }],
  declineBookingSeries: [401, 404, { dentist: 403 }],
  cancelBookingSeries: [401, 404],
  getSeriesRenewal: [401, 404, { owner: 404 }],
  // The booking is a request, which an owner declines.
  cancelBooking: [401, 404, { owner: 409 }],
  refundBooking: [401, 404, { dentist: 403 }],
  reportBooking: [401, 404],
  getRescheduleOptions: [401, 404, { owner: 403 }],
  requestReschedule: [401, 404, { owner: 403 }],
  withdrawReschedule: [401, 404, { owner: 403 }],
  acceptReschedule: [401, 404, { dentist: 403 }],
  declineReschedule: [401, 404, { dentist: 403 }],
  createReview: [401, 404, { owner: 403 }],
  replyToReview: [401, 403, { dentist: 403 }],
  createCalendarFeed: [401, 201],
  getCalendarFeedStatus: [401, 200],
  deleteCalendarFeed: [401, 204],

  listNotifications: [401, 200],
  markNotificationRead: [401, 404, { owner: 404 }],
  markAllNotificationsRead: [401, 204],
  getBadges: [401, 200],
  registerDevice: [401, 204],
  reportOffice: [401, 204, { owner: 403 }],
  reportReview: [401, 204, { dentist: 403 }],
  reportReviewReply: [401, 204, { owner: 403 }],
  blockDentist: [401, 404, { dentist: 403 }],
  blockOfficeOwner: [401, 204, { owner: 403 }],
  blockReviewAuthor: [401, 204, { dentist: 403 }],
  listUserBlocks: [401, 200],
  deleteUserBlock: [401, 404, { owner: 404 }],

  getCurrentUser: [401, 200],
  updateCurrentUser: [401, 200],
  removeRole: [401, 200],
  addRole: [401, 200],
  exportAccount: [401, 200],
  deleteAccount: [401, 204],
};

const rows = Object.entries(EXPECTED_STATUSES);

/** Sends the requests in the table's order. */
async function sendEveryRequest(client, resources) {
  const responses = [];
  for (const [name] of rows) {
    const { status, text = "" } = await sendEndpointRequest(
      client,
      name,
      buildSampleRequest(name, resources),
    );
    responses.push({ name, status, text });
  }
  return responses;
}

describe("authorization", () => {
  it("has a row for every endpoint", () => {
    expect(Object.keys(EXPECTED_STATUSES).sort()).toEqual(Object.keys(endpoints).sort());
  });

  it("returns EXPECTED_STATUSES to an anonymous caller", async () => {
    const responses = await sendEveryRequest(
      createApiClient(server),
      await createSampleResources(server),
    );

    expect(responses).toMatchObject(rows.map(([name, [status]]) => ({ name, status })));
  });

  it("returns EXPECTED_STATUSES to an unrelated user", async () => {
    const resources = await createSampleResources(server);

    const responses = await sendEveryRequest(resources.unrelatedUser, resources);

    expect(responses).toMatchObject(rows.map(([name, [, status]]) => ({ name, status })));
  });

  it("returns EXPECTED_STATUSES to the wrong party", async () => {
    const resources = await createSampleResources(server);

    for (const [name, [, , statusByParty = {}]] of rows) {
      for (const [party, expectedStatus] of Object.entries(statusByParty)) {
        const response = await sendEndpointRequest(
          resources[party],
          name,
          buildSampleRequest(name, resources),
        );

        expect.soft(response.status, `${name} as ${party}`).toBe(expectedStatus);
      }
    }
  });

  it("shows an unrelated user no address, exact point, full name or contact on any endpoint", async () => {
    const { owner, dentist, office, unrelatedUser, ...resources } =
      await createSampleResources(server);
    const privateValues = [
      ...[office.street, office.lat, office.lng, office.arrivalInstructions],
      ...[owner, dentist].flatMap(({ user }) => [user.fullName, user.email, user.phone]),
    ];

    const responses = await sendEveryRequest(unrelatedUser, { office, ...resources });

    expect(
      responses.filter(({ text }) => privateValues.some((value) => text.includes(value))),
    ).toEqual([]);
  });
});
