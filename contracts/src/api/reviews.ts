import { z } from "zod";

import { allowBlank, createTextField } from "../input/fields";
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from "./common";
import type { EndpointTable } from "./endpoint";

export const MAX_REVIEW_LENGTH = 1000;

export const reviewInputSchema = z.object({
  stars: z.int().min(1).max(5),
  text: allowBlank(createTextField(MAX_REVIEW_LENGTH)).optional(),
});

export const reviewReplyInputSchema = z.object({
  text: createTextField(MAX_REVIEW_LENGTH).min(1),
});

/** `createdAt` is the time of the first version. */
const reviewReplySchema = z.object({ text: z.string(), createdAt: instantSchema });

/** The author's view of a review. */
const reviewSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  officeId: idSchema,
  authorId: idSchema,
  stars: z.int(),
  text: z.string().nullable(),
  createdAt: instantSchema,
});

/** The public view of a review. */
const officeReviewSchema = reviewSchema.omit({ bookingId: true, authorId: true }).extend({
  /** First name and last initial. Null when the account is deleted. */
  authorName: z.string().nullable(),
  /** True when the viewer wrote it, and so can neither report it nor block its author. */
  isOwn: z.boolean(),
  /** The reply of the office's owner. Null if it is hidden, or if the viewer has blocked the owner. */
  reply: reviewReplySchema.nullable(),
  /** True only for the author of a reply that the operator has hidden. */
  isOwnReplyHidden: z.boolean(),
});

export type ReviewInput = z.output<typeof reviewInputSchema>;
export type Review = z.output<typeof reviewSchema>;
export type ReviewReply = z.output<typeof reviewReplySchema>;
export type OfficeReview = z.output<typeof officeReviewSchema>;

export const reviewEndpoints = {
  createReview: {
    method: "post",
    path: "/bookings/:id/review",
    summary: "Review a completed booking, once, within 30 days of its last slot",
    access: "user",
    params: idParamsSchema,
    body: reviewInputSchema,
    status: 201,
    response: reviewSchema,
  },
  listOfficeReviews: {
    method: "get",
    path: "/offices/:id/reviews",
    summary: "List an office's reviews, newest first",
    access: "user",
    params: idParamsSchema,
    query: pageQuerySchema,
    status: 200,
    response: createPageSchema(officeReviewSchema),
  },
  replyToReview: {
    method: "put",
    path: "/reviews/:id/reply",
    summary: "Post or edit the public reply to a review, as the office's owner",
    access: "user",
    params: idParamsSchema,
    body: reviewReplyInputSchema,
    status: 200,
    response: reviewReplySchema,
  },
} as const satisfies EndpointTable;
