import { STATUS_CODES } from "node:http";

import {
  endpoints,
  problemSchema,
  SERVER_TIME_HEADER,
  type Endpoint,
  type EndpointResponse,
  type EndpointTable,
} from "@meumocho/contracts";
import { z } from "zod";

import serverPackage from "../../package.json" with { type: "json" };
import { defineRoute } from "./route";

type OpenApiDocument = EndpointResponse<typeof endpoints.getOpenApiDocument>;

const UPLOAD_SCHEMA = {
  type: "object",
  properties: { file: { type: "string", format: "binary" } },
  required: ["file"],
};

/** A request is described as the client writes it ("input"), a response as it reads it ("output"). */
function toJsonSchema(schema: z.ZodType, io: "input" | "output"): z.core.JSONSchema.JSONSchema {
  // OpenAPI 3.1 uses zod's default dialect, JSON Schema 2020-12, and declares it itself.
  return { ...z.toJSONSchema(schema, { io }), $schema: undefined };
}

function describeParameters(location: "path" | "query" | "header", schema?: z.ZodType): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = toJsonSchema(schema, "input");
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeRequestBody({ body, isUpload }: Endpoint): object | undefined {
  if (isUpload) {
    return { required: true, content: { "multipart/form-data": { schema: UPLOAD_SCHEMA } } };
  }
  if (!body) return undefined;
  return {
    // The router reads a missing body as an empty object.
    required: !body.safeParse({}).success,
    content: { "application/json": { schema: toJsonSchema(body, "input") } },
  };
}

function describeContent({ response, responseContentType }: Endpoint): object | undefined {
  if (response) return { "application/json": { schema: toJsonSchema(response, "output") } };
  return responseContentType ? { [responseContentType]: {} } : undefined;
}

function describeProblem(description: string): object {
  const schema = { $ref: "#/components/schemas/Problem" };
  return { description, content: { "application/problem+json": { schema } } };
}

function describeResponses(endpoint: Endpoint): object {
  const { access, status, params, query, headers, body, isUpload } = endpoint;
  const responses: Record<string, object> = {
    [status]: {
      description: STATUS_CODES[status],
      headers: { [SERVER_TIME_HEADER]: { $ref: "#/components/headers/ServerTime" } },
      content: describeContent(endpoint),
    },
    default: describeProblem("Any other refusal or failure. `code` names the cause."),
  };
  if (endpoint.requiresRecentAuthentication) {
    responses[401] = describeProblem(
      "No valid access token, or no recent password or passkey check",
    );
  } else if (access !== "public") {
    responses[401] = describeProblem("No valid access token");
  }
  if (access !== "public" && access !== "user") {
    responses[403] = describeProblem(`The user lacks the role "${access}"`);
  }
  if (body || isUpload) responses[413] = describeProblem("The request body is too large");
  if (params || query || headers || body || isUpload) {
    responses[422] = describeProblem("Invalid input. `errors` names each field and its cause.");
  }
  return responses;
}

function describeOperation(operationId: string, endpoint: Endpoint): object {
  return {
    operationId,
    summary: endpoint.summary,
    tags: [endpoint.path.split("/")[1]],
    security: endpoint.access === "public" ? [] : [{ accessToken: [] }],
    parameters: [
      ...describeParameters("path", endpoint.params),
      ...describeParameters("query", endpoint.query),
      ...describeParameters("header", endpoint.headers),
    ],
    requestBody: describeRequestBody(endpoint),
    responses: describeResponses(endpoint),
  };
}

function createOpenApiDocument(endpointTable: EndpointTable): OpenApiDocument {
  const paths: Record<string, object> = {};
  for (const [operationId, endpoint] of Object.entries(endpointTable)) {
    const path = endpoint.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [endpoint.method]: describeOperation(operationId, endpoint) };
  }
  return {
    openapi: "3.1.0",
    info: {
      title: "Meu Mocho API",
      version: serverPackage.version,
      description:
        "Dates are in the office's time zone, instants in UTC, and amounts in cents of BRL.",
    },
    paths,
    components: {
      schemas: { Problem: toJsonSchema(problemSchema, "output") },
      headers: {
        ServerTime: {
          description: "The server's clock",
          schema: { type: "string", format: "date-time" },
        },
      },
      securitySchemes: { accessToken: { type: "http", scheme: "bearer", bearerFormat: "JWT" } },
    },
  };
}

let openApiDocument: OpenApiDocument | undefined;

export const openApiRoutes = [
  defineRoute(endpoints.getOpenApiDocument, async () => {
    openApiDocument ??= createOpenApiDocument(endpoints);
    return openApiDocument;
  }),
];
